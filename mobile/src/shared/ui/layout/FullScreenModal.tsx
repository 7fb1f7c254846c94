import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { AppModal } from '../feedback/AppModal';

interface FullScreenModalProps {
  label: string;
  /** Called for Android's back button. */
  onRequestClose: () => void;
  /** A `Screen`, optionally followed by a dialog. */
  children: ReactNode;
}

/** Open while it is mounted. It covers toasts and sheets, and `useConfirm` waits until it closes. */
export function FullScreenModal({ children, ...modalProps }: FullScreenModalProps) {
  return (
    <AppModal {...modalProps}>
      {/* The modal covers any tab bar, so its Screen must apply the bottom inset itself. */}
      <BottomTabBarHeightContext value={undefined}>{children}</BottomTabBarHeightContext>
    </AppModal>
  );
}
