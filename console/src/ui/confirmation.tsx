import type { ReactNode } from 'react';
import { create } from 'zustand';
import { useTranslation } from '../i18n';
import { Button } from './Button';
import { Dialog } from './Dialog';

export interface Confirmation {
  title: string;
  body?: ReactNode;
  confirmLabel: string;
}

interface PendingConfirmation extends Confirmation {
  resolve: (isConfirmed: boolean) => void;
}

const useConfirmationStore = create<{ pending: PendingConfirmation | null }>(() => ({
  pending: null,
}));

export function requestConfirmation(confirmation: Confirmation): Promise<boolean> {
  return new Promise((resolve) => {
    useConfirmationStore.setState({ pending: { ...confirmation, resolve } });
  });
}

function resolveConfirmation(isConfirmed: boolean): void {
  useConfirmationStore.getState().pending?.resolve(isConfirmed);
  useConfirmationStore.setState({ pending: null });
}

export function ConfirmationHost() {
  const { t } = useTranslation();
  const { pending } = useConfirmationStore();
  if (!pending) return null;
  return (
    <Dialog title={pending.title} onClose={() => resolveConfirmation(false)}>
      {pending.body}
      <div className="row row-end">
        <Button onClick={() => resolveConfirmation(false)}>{t('common.cancel')}</Button>
        <Button variant="primary" onClick={() => resolveConfirmation(true)}>
          {pending.confirmLabel}
        </Button>
      </div>
    </Dialog>
  );
}
