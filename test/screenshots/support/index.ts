export * from './fixtures';
export * from './loads';
export * from './output';
export type { Phone } from './Phone';
