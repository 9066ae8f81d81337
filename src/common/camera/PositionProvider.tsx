import { createContext, type ReactNode, use, useEffect, useMemo, useState } from 'react';

import type { PositionFix } from '../../domain/pose/sensorSamples';
import { useServices } from '../../services/ServicesContext';
import { type ForegroundPermission, useForegroundPermission } from './useForegroundPermission';

interface Position extends ForegroundPermission {
  /** The last reported fix, which may be stale. */
  fix: PositionFix | null;
}

const PositionContext = createContext<Position | null>(null);

/** Watches position while the app is in the foreground and has location permission. */
export function PositionProvider({ children }: { children: ReactNode }): ReactNode {
  const { location } = useServices();
  const { status, requestPermission } = useForegroundPermission(location);
  const [fix, setFix] = useState<PositionFix | null>(null);
  const isGranted = status === 'granted';

  useEffect(() => (isGranted ? location.watchPosition(setFix) : undefined), [location, isGranted]);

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
