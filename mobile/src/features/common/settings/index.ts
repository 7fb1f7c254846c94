export { useHotline } from './model/useHotline';
export { SignOutRow } from './ui/SignOutRow';
export { SupportGroup } from './ui/SupportGroup';
