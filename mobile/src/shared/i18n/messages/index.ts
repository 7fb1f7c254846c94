export { common } from './common';
export { issues } from './issues';
export { errors } from './errors';
export { navigation } from './navigation';
export { signIn } from './signIn';
