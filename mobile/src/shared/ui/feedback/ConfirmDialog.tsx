import { useTranslation } from '../../i18n';
import { Button, ValuePanel, type ValueRowProps } from '../base';
import { Dialog } from './Dialog';
import { Notice } from './Notice';

export interface ConfirmOptions {
  title: string;
  body?: string;
  rows?: ValueRowProps[];
  warning?: string;
  confirmLabel?: string;
  cancelLabel?: string;
  destructive?: boolean;
}

interface ConfirmDialogProps extends ConfirmOptions {
  onConfirm: () => void;
  onCancel: () => void;
}

/** Rendered by `useConfirm`, or directly inside a `FullScreenModal`. */
export function ConfirmDialog({
  title,
  body,
  rows = [],
  warning,
  confirmLabel,
  cancelLabel,
  destructive,
  onConfirm,
  onCancel,
}: ConfirmDialogProps) {
  const { t } = useTranslation();
  const actions = (
    <>
      <Button
        label={confirmLabel ?? t('actions.confirm')}
        variant={destructive ? 'danger' : 'primary'}
        onPress={onConfirm}
        testID="dialog-confirm"
      />
      <Button
        label={cancelLabel ?? t('actions.notNow')}
        variant="outline"
        onPress={onCancel}
        testID="dialog-cancel"
      />
    </>
  );
  return (
    <Dialog title={title} body={body} onClose={onCancel} actions={actions}>
      <ValuePanel rows={rows} />
      {warning ? <Notice tone="warning" message={warning} /> : null}
    </Dialog>
  );
}
