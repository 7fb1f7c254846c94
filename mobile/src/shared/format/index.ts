export type { Formatters } from './createFormatters';
export { joinFacts } from './text';
export { useFormat } from './useFormat';
