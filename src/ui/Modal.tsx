import { noop } from 'es-toolkit';
import { type ReactNode, use, useState } from 'react';
import { Modal as NativeModal, type ModalProps as NativeModalProps, Platform } from 'react-native';

import { Coverable, CoverContext } from './Coverable';
import { MaxFontScaleContext } from './MaxFontScaleContext';

interface ModalProps extends Pick<NativeModalProps, 'animationType' | 'transparent' | 'children'> {
  /** Called by Android's Back button, unless the app is covered. */
  onClose: () => void;
}

/** The only native modal: edge to edge, and hidden by the app lock like any screen. */
export function Modal({ animationType, onClose, children, ...props }: ModalProps): ReactNode {
  const isCovered = use(CoverContext) !== null;
  const [isShown, setIsShown] = useState(false);
  // UIKit can drop a presentation or dismissal that is requested during another one's animation,
  // and React Native does not retry it. A modal is often replaced by the next, and a progress dialog
  // can close at once, so iOS animates only the opening slide.
  const isAnimated = Platform.OS !== 'ios' || (animationType === 'slide' && !isShown);
  return (
    <NativeModal
      animationType={isAnimated ? animationType : 'none'}
      onShow={() => setIsShown(true)}
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={isCovered ? noop : onClose}
      {...props}
    >
      {/* A modal that a footer opens would otherwise inherit the footer's limit. */}
      <MaxFontScaleContext value={undefined}>
        <Coverable>{children}</Coverable>
      </MaxFontScaleContext>
    </NativeModal>
  );
}
