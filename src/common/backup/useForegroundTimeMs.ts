import { useEffect, useState } from 'react';

import { useServices } from '../../services/ServicesContext';

/** The time at mount or at the app's last return to the foreground, which can be days later. */
export function useForegroundTimeMs(): number {
  const { clock, system } = useServices();
  const [timeMs, setTimeMs] = useState(() => clock.getCurrentTime().timeMs);
  useEffect(
    () =>
      system.watchForeground((isForeground) => {
        if (isForeground) setTimeMs(clock.getCurrentTime().timeMs);
      }),
    [clock, system],
  );
  return timeMs;
}
