export * from './base';
export * from './business';
export * from './feedback';
export * from './form';
export * from './layout';
export { UiProvider } from './UiProvider';
