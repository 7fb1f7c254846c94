export * from './cells';
export * from './distance';
export * from './path';
export * from './polyline';
