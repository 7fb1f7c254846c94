import type { ReactNode } from 'react';
import { createContext, useCallback, useContext, useRef, useState } from 'react';
import { useTranslation } from '../../i18n';
import type { ValueRowProps } from '../base';
import { Button, ValuePanel } from '../base';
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

type Confirm = (options: ConfirmOptions) => Promise<boolean>;

const ConfirmContext = createContext<Confirm | null>(null);

/** Returns a function that resolves to true if the user confirms. A newer call cancels an open one. */
export function useConfirm(): Confirm {
  const confirm = useContext(ConfirmContext);
  if (!confirm) throw new Error('useConfirm requires a UiProvider ancestor.');
  return confirm;
}

export function ConfirmProvider({ children }: { children: ReactNode }) {
  const [options, setOptions] = useState<ConfirmOptions | null>(null);
  const resolveRef = useRef<(isConfirmed: boolean) => void>(null);

  const requestConfirmation = useCallback<Confirm>((nextOptions) => {
    resolveRef.current?.(false);
    setOptions(nextOptions);
    return new Promise((resolve) => {
      resolveRef.current = resolve;
    });
  }, []);

  function handleAnswer(isConfirmed: boolean) {
    setOptions(null);
    resolveRef.current?.(isConfirmed);
  }

  return (
    <ConfirmContext value={requestConfirmation}>
      {children}
      {options && <ConfirmDialog options={options} onAnswer={handleAnswer} />}
    </ConfirmContext>
  );
}

interface ConfirmDialogProps {
  options: ConfirmOptions;
  onAnswer: (isConfirmed: boolean) => void;
}

function ConfirmDialog({ options, onAnswer }: ConfirmDialogProps) {
  const { t } = useTranslation();
  const { title, body, rows = [], warning, confirmLabel, cancelLabel, destructive } = options;
  const actions = (
    <>
      <Button
        label={confirmLabel ?? t('actions.confirm')}
        variant={destructive ? 'danger' : 'primary'}
        onPress={() => onAnswer(true)}
        testID="dialog-confirm"
      />
      <Button
        label={cancelLabel ?? t('actions.notNow')}
        variant="outline"
        onPress={() => onAnswer(false)}
        testID="dialog-cancel"
      />
    </>
  );
  return (
    <Dialog visible title={title} body={body} onClose={() => onAnswer(false)} actions={actions}>
      <ValuePanel rows={rows} />
      {warning ? <Notice tone="warning" message={warning} /> : null}
    </Dialog>
  );
}
