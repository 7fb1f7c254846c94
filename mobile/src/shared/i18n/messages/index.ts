export { common } from './common';
export { issueMessages as issues } from '@camelbell/domain';
export { errors } from './errors';
export { navigation } from './navigation';
export { signIn } from './signIn';
export { placeSearch } from './placeSearch';
