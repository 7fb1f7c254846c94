export { common } from './common';
export { issues } from './issues';
