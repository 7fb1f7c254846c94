export * from './cells';
export * from './distance';
