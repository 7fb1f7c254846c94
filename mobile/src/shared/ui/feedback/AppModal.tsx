import { useIsFocused } from '@react-navigation/native';
import { createContext, useContext, useId, useLayoutEffect, type ReactNode } from 'react';
// eslint-disable-next-line no-restricted-imports -- This is the wrapper that the rule requires.
import { Keyboard, Modal, Platform, StyleSheet, View } from 'react-native';
import { create } from 'zustand';

interface AppModalProps {
  label: string;
  transparent?: boolean;
  /** Called for Android's back button. */
  onRequestClose: () => void;
  children: ReactNode;
}

const IsInsideModalContext = createContext(false);

/** The ids of the mounted top-level modals, oldest first. */
const useModalQueue = create<{ ids: string[] }>(() => ({ ids: [] }));

/** Returns the function that dequeues `modalId`. */
function enqueueModal(modalId: string): () => void {
  useModalQueue.setState(({ ids }) => ({ ids: [...ids, modalId] }));
  return () => useModalQueue.setState(({ ids }) => ({ ids: ids.filter((id) => id !== modalId) }));
}

/**
 * Open while it is mounted. iOS never presents a modal that mounts while another is showing, so
 * top-level modals are queued. A nested one must be the last child of its parent modal.
 */
export function AppModal(props: AppModalProps) {
  const isInsideModal = useContext(IsInsideModalContext);
  const isScreenFocused = useIsFocused();
  // A modal of a hidden screen would block the queue.
  if (!isScreenFocused) return null;
  if (!isInsideModal) return <QueuedModal {...props} />;
  return Platform.OS === 'ios' ? <ModalOverlay {...props} /> : <NativeModal {...props} />;
}

function QueuedModal(props: AppModalProps) {
  const modalId = useId();
  useLayoutEffect(() => enqueueModal(modalId), [modalId]);
  const isFirst = useModalQueue(({ ids }) => ids[0] === modalId);
  return isFirst ? <NativeModal {...props} /> : null;
}

function NativeModal({ label, children, ...modalProps }: AppModalProps) {
  return (
    <Modal {...modalProps} statusBarTranslucent navigationBarTranslucent aria-label={label}>
      <IsInsideModalContext value>{children}</IsInsideModalContext>
    </Modal>
  );
}

/** On iOS, dismissing a modal that presents another one dismisses only the inner one. */
function ModalOverlay({ children }: AppModalProps) {
  useLayoutEffect(() => Keyboard.dismiss(), []);
  return (
    <View aria-modal style={StyleSheet.absoluteFill}>
      {children}
    </View>
  );
}
