import type { InputIssue } from '@camelbell/domain';
import { RefusalError, toInputIssue } from '@camelbell/domain';
import * as v from 'valibot';

export function createInputRefusal(field: string, issue: InputIssue): RefusalError {
  return new RefusalError({ code: 'invalid_input', field, issue });
}

/** @throws RefusalError `invalid_input` that names the first field at fault. */
export function parseInput<Output>(
  schema: v.GenericSchema<unknown, Output>,
  input: unknown,
): Output {
  const result = v.safeParse(schema, input, { abortEarly: true });
  if (result.success) return result.output;
  const [issue] = result.issues;
  throw createInputRefusal(v.getDotPath(issue) ?? '', toInputIssue(issue.message));
}
