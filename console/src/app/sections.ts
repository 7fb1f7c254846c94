/** The sidebar's entries. Each name is both a route and a message group with a `title`. */
export const SECTIONS = [
  'reviews',
  'disputes',
  'overdue',
  'chat',
  'payouts',
  'books',
  'gifts',
  'redemptions',
  'users',
  'staffLog',
] as const;
