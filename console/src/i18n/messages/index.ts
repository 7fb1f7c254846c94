export {
  enumMessages as enums,
  formatMessages as formats,
  issueMessages as issues,
} from '@camelbell/domain';
export { books } from './books';
export { chat } from './chat';
export { common } from './common';
export { disputes } from './disputes';
export { errors } from './errors';
export { evidence } from './evidence';
export { gifts } from './gifts';
export { order } from './order';
export { overdue } from './overdue';
export { payouts } from './payouts';
export { redemptions } from './redemptions';
export { reviews } from './reviews';
export { signIn } from './signIn';
export { staffLog } from './staffLog';
export { users } from './users';
