import { type ReactNode, useState } from 'react';
import { Keyboard } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { UndoNotice } from '../../../ui/UndoNotice';

export type OfferUndo = (message: string, revertChange: () => void) => void;

interface UndoOffer {
  message: string;
  revertChange: () => void;
}

/** Offers to revert the latest removal. The notice is hidden while the keyboard needs its space. */
export function useUndoNotice(): { undoNotice: ReactNode; offerUndo: OfferUndo } {
  const [offer, setOffer] = useState<UndoOffer | null>(null);
  const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible);

  function offerUndo(message: string, revertChange: () => void): void {
    Keyboard.dismiss();
    setOffer({ message, revertChange });
  }

  function acceptOffer(): void {
    setOffer(null);
    offer?.revertChange();
  }

  const undoNotice = offer && !isKeyboardVisible && (
    <UndoNotice message={offer.message} onUndo={acceptOffer} onDismiss={() => setOffer(null)} />
  );
  return { undoNotice, offerUndo };
}
