export { useLoadInvitations } from './model/useLoadInvitations';
export { InviteButton } from './ui/InviteButton';
export { SaveTruckButton } from './ui/SaveTruckButton';
