import { noop } from 'es-toolkit';
import { type ReactNode, use } from 'react';
import { Modal as NativeModal, type ModalProps as NativeModalProps } from 'react-native';

import { Coverable, CoverContext } from './Coverable';

interface ModalProps extends Pick<NativeModalProps, 'animationType' | 'transparent' | 'children'> {
  /** Called by Android's Back button, unless the app is covered. */
  onClose: () => void;
}

/** The only native modal: edge to edge, and hidden by the app lock like any screen. */
export function Modal({ onClose, children, ...props }: ModalProps): ReactNode {
  const isCovered = use(CoverContext) !== null;
  return (
    <NativeModal
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={isCovered ? noop : onClose}
      {...props}
    >
      <Coverable>{children}</Coverable>
    </NativeModal>
  );
}
