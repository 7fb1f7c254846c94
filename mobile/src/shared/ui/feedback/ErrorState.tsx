import { useTranslation } from '../../i18n';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  onRetry: () => void;
  body?: string;
  offline?: boolean;
}

export function ErrorState({ onRetry, body, offline }: ErrorStateProps) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={offline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      tone={offline ? 'neutral' : 'danger'}
      title={t('states.failedTitle')}
      body={body ?? t('states.failedBody')}
      action={{ label: t('actions.retry'), onPress: onRetry }}
    />
  );
}
