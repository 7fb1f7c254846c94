export { Badge } from './Badge';
export { useConfirm, type ConfirmOptions } from './ConfirmProvider';
export { Dialog } from './Dialog';
export { EmptyState } from './EmptyState';
export { ErrorNotice } from './ErrorNotice';
export { ErrorState } from './ErrorState';
export { LoadingState, Skeleton, Spinner } from './LoadingState';
export { Notice } from './Notice';
export { useToast } from './ToastProvider';
