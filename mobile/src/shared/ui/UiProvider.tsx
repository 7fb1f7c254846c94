import type { ReactNode } from 'react';
import { ConfirmProvider } from './feedback/ConfirmProvider';
import { ToastProvider } from './feedback/ToastProvider';

export function UiProvider({ children }: { children: ReactNode }) {
  return (
    <ToastProvider>
      <ConfirmProvider>{children}</ConfirmProvider>
    </ToastProvider>
  );
}
