import { useEffect } from 'react';
import { useTranslation } from '@/shared/i18n';
import { useToast } from '@/shared/ui';
import { useDeletionStore } from '../model/deletedSession';

/** Confirms a deletion on the Sign in screen. */
export function DeletionToast(): null {
  const { t } = useTranslation('deleteAccount');
  const showToast = useToast();
  const isToastPending = useDeletionStore((state) => state.isToastPending);

  useEffect(() => {
    if (!isToastPending) return;
    showToast(t('deleted'), 'info');
    useDeletionStore.setState({ isToastPending: false });
  }, [isToastPending, showToast, t]);

  return null;
}
