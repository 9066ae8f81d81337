import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { Modal } from './Modal';

interface FullScreenModalProps {
  /** Called by Android's Back button. */
  onClose: () => void;
  /** A `Screen`. */
  children: ReactNode;
}

/** Covers the current route while mounted. The iOS back gesture does not reach it. */
export function FullScreenModal({ onClose, children }: FullScreenModalProps): ReactNode {
  return (
    <Modal animationType="slide" onClose={onClose}>
      {/* On Android a modal is a separate window, outside the app's gesture root. */}
      <GestureHandlerRootView>{children}</GestureHandlerRootView>
    </Modal>
  );
}
