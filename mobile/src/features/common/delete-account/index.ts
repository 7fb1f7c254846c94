export { useDeletedAccountSignOut } from './model/useDeletedAccountSignOut';
export { DeletionToast } from './ui/DeletionToast';
