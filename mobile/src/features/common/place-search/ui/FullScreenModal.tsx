import type { ReactNode } from 'react';
import { Modal } from 'react-native';

interface FullScreenModalProps {
  label: string;
  /** Called for Android's back button. */
  onRequestClose: () => void;
  /** A `Screen`. */
  children: ReactNode;
}

/** Open while it is mounted. It covers toasts, sheets and the app-wide confirmation dialog. */
export function FullScreenModal({ label, onRequestClose, children }: FullScreenModalProps) {
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onRequestClose}
    >
      {children}
    </Modal>
  );
}
