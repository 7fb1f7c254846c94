export * from './fit';
export * from './schedule';
