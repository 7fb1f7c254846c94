/** Goes down the queue, and returns to the reviews that the agent skipped only at its end. */
export function getNextReviewPath(reviews: { id: string }[], reviewId: string): string {
  const index = reviews.findIndex(({ id }) => id === reviewId);
  const nextReview = reviews[index + 1] ?? reviews.find(({ id }) => id !== reviewId);
  return nextReview ? `/reviews/${nextReview.id}` : '/reviews';
}
