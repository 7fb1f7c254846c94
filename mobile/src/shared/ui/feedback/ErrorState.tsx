import { useTranslation } from '../../i18n';
import type { IconName } from '../base';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  onRetry: () => void;
  body?: string;
  icon?: IconName;
}

export function ErrorState({ onRetry, body, icon = 'alert-circle-outline' }: ErrorStateProps) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={icon}
      tone="danger"
      title={t('states.failedTitle')}
      body={body ?? t('states.failedBody')}
      action={{ label: t('actions.retry'), onPress: onRetry }}
    />
  );
}
