export { expect } from '@playwright/test';
export * from '../../../dev/scenario';
export * from './accessibility';
export * from './bank';
export * from './fixtures';
export * from './network';
export { callControl, stackPorts } from './stack';
