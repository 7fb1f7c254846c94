/** Shortens an order id to a reference that a user can read out to support: `9A43 CB07 6329`. */
export function formatOrderNumber(orderId: string): string {
  const characters = orderId.replaceAll('-', '').toUpperCase();
  return [0, 4, 8].map((start) => characters.slice(start, start + 4)).join(' ');
}
