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
  cause?: unknown;
}

export class ApiError extends Error {
  readonly kind: ApiErrorKind;
  readonly refusal: Refusal | null;
  /** True if an unanswered write may have been applied by the server. */
  readonly isOutcomeUnknown: boolean;

  constructor(kind: ApiErrorKind, { refusal, isOutcomeUnknown, cause }: ApiErrorOptions = {}) {
    super(`Request failed: ${refusal?.code ?? kind}`, { cause });
    this.name = 'ApiError';
    this.kind = kind;
    this.refusal = refusal ?? null;
    this.isOutcomeUnknown = isOutcomeUnknown ?? false;
  }
}

const refusedCallSchema = v.object({ details: v.object({ code: v.string() }) });
const deniedReadSchema = v.object({ code: v.literal('permission-denied') });

/** Classifies an error of a callable or of Firestore. */
export function toApiError(error: unknown, { isWrite = false } = {}): ApiError {
  if (error instanceof ApiError) return error;
  if (v.is(refusedCallSchema, error)) {
    return new ApiError('refusal', { refusal: error.details as Refusal });
  }
  // Security rules deny a missing document and another user's document alike.
  if (v.is(deniedReadSchema, error)) {
    return new ApiError('refusal', { refusal: { code: isWrite ? 'forbidden' : 'not_found' } });
  }
  return new ApiError('unreachable', { isOutcomeUnknown: isWrite, cause: error });
}
