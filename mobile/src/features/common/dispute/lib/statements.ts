import {
  ROLES,
  type Dispute,
  type DisputeDecision,
  type Order,
  type RefundFinding,
} from '@camelbell/domain';

export interface Statement {
  author: Dispute['opened_by'];
  /** Null until the author responds. */
  text: string | null;
}

/** Returns the reason first, then the response of each party that did not open the dispute. */
export function listStatements({ opened_by, reason, responses }: Dispute): Statement[] {
  const respondents = ROLES.filter((role) => role !== opened_by);
  return [
    { author: opened_by, text: reason },
    ...respondents.map((role) => ({ author: role, text: responses[role] })),
  ];
}

/** One key for both forms: if the other party opens the dispute first, the text is the response. */
export function getStatementDraftKey(order: Order): string {
  return `dispute/${order.id}`;
}

/** Adds `phrase` as a line of its own, unless `text` already contains it. */
export function appendPhrase(text: string, phrase: string): string {
  if (text.includes(phrase)) return text;
  return text.trim() === '' ? phrase : `${text.trimEnd()}\n${phrase}`;
}

export function getDecisionKind(
  decision: DisputeDecision,
): RefundFinding | 'released' | 'deducted' {
  if (decision.event === 'decide_for_shipper') return decision.finding;
  return decision.deduction_cny === 0 ? 'released' : 'deducted';
}
