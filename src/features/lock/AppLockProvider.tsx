import { type ReactElement, type ReactNode, useEffect, useState } from 'react';

import { MS_PER_MINUTE } from '../../domain/time';
import { useServices } from '../../services/ServicesContext';
import { logError } from '../../storage/errorLog';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { appLocked, selectLockReason } from '../../store/lockSlice';
import { selectIsLockOn } from '../../store/sessionSlice';
import { CoverContext } from '../../ui/Coverable';
import { LocaleContext, useLocale } from '../../ui/LocaleContext';
import { Screen } from '../../ui/Screen';
import { AbsenceTimer, GRACE_PERIOD_MINUTES } from './AbsenceTimer';
import { LockScreen } from './LockScreen';
import { useUnlockAction } from './useUnlockAction';

/** Locks the app after a long absence. Returns whether the app is in front. */
function useLockTimeout(): boolean {
  const dispatch = useAppDispatch();
  const { appLock, clock } = useServices();
  const [isActive, setIsActive] = useState(true);
  useEffect(() => {
    const timer = new AbsenceTimer();
    return appLock.watchAppState((appState) => {
      const hasTimedOut = timer.recordAppState(appState, clock.getCurrentTime().timeMs);
      if (hasTimedOut) dispatch(appLocked('timeout'));
      setIsActive(appState === 'active');
    });
  }, [appLock, clock, dispatch]);
  useEffect(
    () =>
      appLock.watchSystemScreenClose((openDurationMs) => {
        const hasTimedOut = openDurationMs >= GRACE_PERIOD_MINUTES.inactive * MS_PER_MINUTE;
        if (hasTimedOut) dispatch(appLocked('timeout'));
      }),
    [appLock, dispatch],
  );
  return isActive;
}

function useAppSwitcherProtection(isEnabled: boolean): void {
  const services = useServices();
  useEffect(() => {
    if (!isEnabled) return;
    const setProtection = (isProtected: boolean): void => {
      services.appLock
        .setAppSwitcherProtection(isProtected)
        .catch((error: unknown) => logError(services, 'lock', error));
    };
    setProtection(true);
    return () => setProtection(false);
  }, [isEnabled, services]);
}

/** While the lock is on, covers the app whenever it is locked or not in front. */
export function AppLockProvider({ children }: { children: ReactNode }): ReactNode {
  const locale = useLocale();
  const isLockOn = useAppSelector(selectIsLockOn);
  const reason = useAppSelector(selectLockReason);
  const isActive = useLockTimeout();
  const unlock = useUnlockAction(isLockOn ? reason : null);
  useAppSwitcherProtection(isLockOn);

  function renderCover(): ReactElement | null {
    if (!isLockOn) return null;
    if (reason) {
      // A modal of a client's screen would otherwise show it in the client's language.
      return (
        <LocaleContext value={locale}>
          <LockScreen reason={reason} unlock={unlock} />
        </LocaleContext>
      );
    }
    // The native blur on iOS covers only the root view, and not a modal above it.
    return isActive ? null : (
      <Screen isDark isScrollable={false}>
        {null}
      </Screen>
    );
  }

  return <CoverContext value={renderCover()}>{children}</CoverContext>;
}
