import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { ConfirmProvider } from './feedback/ConfirmProvider';
import { ToastProvider } from './feedback/ToastProvider';

/** Sheets render here, so their content sees only the contexts above this provider. */
export function UiProvider({ children }: { children: ReactNode }) {
  return (
    <ToastProvider>
      <ConfirmProvider>
        <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
      </ConfirmProvider>
    </ToastProvider>
  );
}
