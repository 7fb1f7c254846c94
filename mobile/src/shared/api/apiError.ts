import type { Refusal } from '@camelbell/domain';
import * as v from 'valibot';

/**
 * - `refusal`: the server answered no, and nothing changed.
 * - `offline`: nothing was sent.
 * - `unreachable`: the request got no usable answer.
 */
export type ApiErrorKind = 'refusal' | 'offline' | 'unreachable';

interface ApiErrorOptions {
  refusal?: Refusal;
  isOutcomeUnknown?: boolean;
  requestId?: string;
  cause?: unknown;
}

export class ApiError extends Error {
  readonly kind: ApiErrorKind;
  readonly refusal: Refusal | null;
  /** True if an unanswered write may have been applied by the server. */
  readonly isOutcomeUnknown: boolean;
  /** The `request_id` of an unanswered call, which is the id of the document that it creates. */
  readonly requestId: string | null;

  constructor(
    kind: ApiErrorKind,
    { refusal, isOutcomeUnknown, requestId, cause }: ApiErrorOptions = {},
  ) {
    super(`Request failed: ${refusal?.code ?? kind}`, { cause });
    this.name = 'ApiError';
    this.kind = kind;
    this.refusal = refusal ?? null;
    this.isOutcomeUnknown = isOutcomeUnknown ?? false;
    this.requestId = requestId ?? null;
  }
}

/** True if `documentId` names the document that the unanswered call behind `error` created. */
export function isCreatedByUnansweredCall(
  error: ApiError | null,
  documentId: string | null,
): boolean {
  return documentId !== null && documentId === error?.requestId;
}

const refusedCallSchema = v.object({ details: v.object({ code: v.string() }) });
const deniedReadSchema = v.object({ code: v.literal('permission-denied') });

/** Classifies an error of a callable or of Firestore. */
export function toApiError(
  error: unknown,
  { isWrite = false, requestId }: { isWrite?: boolean; requestId?: string } = {},
): ApiError {
  if (error instanceof ApiError) return error;
  if (v.is(refusedCallSchema, error)) {
    return new ApiError('refusal', { refusal: error.details as Refusal });
  }
  // Security rules deny a missing document and another user's document alike.
  if (v.is(deniedReadSchema, error)) {
    return new ApiError('refusal', { refusal: { code: isWrite ? 'forbidden' : 'not_found' } });
  }
  return new ApiError('unreachable', { isOutcomeUnknown: isWrite, requestId, cause: error });
}
