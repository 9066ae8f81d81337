import { createContext, type ReactNode, use, useEffect, useMemo, useState } from 'react';

import {
  type PositionTrack,
  type TimedFix,
  updatePositionTrack,
} from '../../domain/pose/positionTrack';
import { useServices } from '../../services/ServicesContext';
import { type ForegroundPermission, useForegroundPermission } from './useForegroundPermission';

interface Position extends ForegroundPermission {
  /** The last accepted fix, which may be stale. */
  fix: TimedFix | null;
}

const PositionContext = createContext<Position | null>(null);

/** Watches position while the app is in the foreground and has location permission. */
export function PositionProvider({ children }: { children: ReactNode }): ReactNode {
  const { location, clock } = useServices();
  const { status, requestPermission } = useForegroundPermission(location);
  const [track, setTrack] = useState<PositionTrack | null>(null);
  const fix = track?.acceptedFix ?? null;
  const isGranted = status === 'granted';

  useEffect(() => {
    if (!isGranted) return;
    return location.watchPosition((reportedFix) => {
      const { timeMs } = clock.getCurrentTime();
      setTrack((previous) => updatePositionTrack(previous, reportedFix, timeMs));
    });
  }, [location, clock, isGranted]);

  const position = useMemo(
    () => ({ fix: isGranted ? fix : null, status, requestPermission }),
    [fix, isGranted, status, requestPermission],
  );
  return <PositionContext value={position}>{children}</PositionContext>;
}

/** Re-renders its caller on every fix. */
export function usePosition(): Position {
  const position = use(PositionContext);
  if (!position) throw new Error('usePosition requires a PositionProvider');
  return position;
}
