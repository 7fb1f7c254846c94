import { expect, test } from 'vitest';
import { getNextReviewPath } from './nextReview';

test.each([
  ['the review below it', ['a', 'b', 'c'], '/reviews/c'],
  ['the first review, at the end of the queue', ['a', 'b'], '/reviews/a'],
  ['no review, if it was the only one', ['b'], '/reviews'],
])('a decided review is followed by %s', (_case, ids, expected) => {
  const reviews = ids.map((id) => ({ id }));
  expect(getNextReviewPath(reviews, 'b')).toBe(expected);
});
