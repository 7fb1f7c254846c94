import type { ReactNode } from 'react';
import { useTranslation } from '../i18n';
import { Button, Dialog } from '../ui';

interface DateTimeDialogProps {
  title: string;
  onConfirm: () => void;
  onCancel: () => void;
  children: ReactNode;
}

/** The frame for a date picker that has no dialog of its own. */
export function DateTimeDialog({ title, onConfirm, onCancel, children }: DateTimeDialogProps) {
  const { t } = useTranslation('navigation');
  const actions = (
    <>
      <Button label={t('picker.confirm')} onPress={onConfirm} />
      <Button label={t('picker.cancel')} variant="outline" onPress={onCancel} />
    </>
  );
  return (
    <Dialog title={title} body={t('picker.timeZone')} onClose={onCancel} actions={actions}>
      {children}
    </Dialog>
  );
}
