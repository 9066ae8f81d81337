import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Keyboard } from 'react-native';

import { type AsyncAction, useAsyncAction } from '../../common/async/useAsyncAction';
import { useAppDispatch } from '../../store/hooks';
import type { LockReason } from '../../store/lockSlice';
import { confirmOwner } from '../../store/lockThunks';
import { useTranslator } from '../../ui/LocaleContext';

/** Prompts once when the app locks, and keeps keyboard and Back input from the covered screen. */
export function useUnlockAction(reason: LockReason | null): AsyncAction {
  const t = useTranslator();
  const dispatch = useAppDispatch();
  const unlock = useAsyncAction(
    () => dispatch(confirmOwner(t('Unlock your jobs'))),
    t('The phone did not show its unlock prompt. Try again.'),
  );
  const promptOwner = useEffectEvent(unlock.runAction);

  useEffect(() => {
    if (!reason) return;
    Keyboard.dismiss();
    // The client still holds the phone, and would use up the biometric attempts.
    if (reason !== 'clientScreen') promptOwner();
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => true);
    return () => subscription.remove();
  }, [reason]);
  return unlock;
}
