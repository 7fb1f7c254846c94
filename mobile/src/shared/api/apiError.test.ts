import { FunctionsError } from 'firebase/functions';
import { expect, test } from 'vitest';
import { isCreatedByUnansweredCall, toApiError } from './apiError';

test('a callable error with details is a refusal with a known outcome', () => {
  const refusal = { code: 'total_changed', total_cny: 2130 };
  const error = toApiError(new FunctionsError('failed-precondition', '', refusal), {
    isWrite: true,
  });
  expect(error).toMatchObject({ kind: 'refusal', refusal, isOutcomeUnknown: false });
});

test.each(['internal', 'deadline-exceeded', 'unavailable'])(
  'a write that fails with %s has an unknown outcome',
  (code) => {
    const error = toApiError(new FunctionsError(code), { isWrite: true });
    expect(error).toMatchObject({ kind: 'unreachable', refusal: null, isOutcomeUnknown: true });
  },
);

test('a read that the security rules deny is not_found', () => {
  expect(toApiError({ code: 'permission-denied' }).refusal).toEqual({ code: 'not_found' });
});

test.each([
  { requestId: 'own', documentId: 'own', expected: true },
  { requestId: 'own', documentId: 'rival', expected: false },
  { requestId: undefined, documentId: null, expected: false },
])(
  'unanswered request $requestId created document $documentId: $expected',
  ({ requestId, documentId, expected }) => {
    const error = toApiError(new FunctionsError('internal'), { isWrite: true, requestId });
    expect(isCreatedByUnansweredCall(error, documentId)).toBe(expected);
  },
);
