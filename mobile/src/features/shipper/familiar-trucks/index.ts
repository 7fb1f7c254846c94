export { useLoadInvitations } from './model/useLoadInvitations';
export { InviteButton } from './ui/InviteButton';
