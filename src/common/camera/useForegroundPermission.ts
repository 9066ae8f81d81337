import { useCallback, useEffect, useState } from 'react';

import type { Permission, PermissionStatus } from '../../services/permission';
import { useServices } from '../../services/ServicesContext';

export interface ForegroundPermission {
  /** Null in the background, and until the status has been read. */
  status: PermissionStatus | null;
  requestPermission: () => Promise<void>;
}

/** Reads `permission` on each return to the foreground, because system settings may have changed it. */
export function useForegroundPermission(permission: Permission): ForegroundPermission {
  const { system } = useServices();
  const [isForeground, setIsForeground] = useState(true);
  const [status, setStatus] = useState<PermissionStatus | null>(null);

  useEffect(() => system.watchForeground(setIsForeground), [system]);

  useEffect(() => {
    if (!isForeground) return;
    let isCurrent = true;
    function settleStatus(currentStatus: PermissionStatus): void {
      if (isCurrent) setStatus(currentStatus);
    }
    // After a failed read, "undetermined" still lets the user request the permission.
    permission.getPermission().then(settleStatus, () => settleStatus('undetermined'));
    return () => {
      isCurrent = false;
      setStatus(null);
    };
  }, [permission, isForeground]);

  const requestPermission = useCallback(
    () => permission.requestPermission().then(setStatus),
    [permission],
  );

  return { status: isForeground ? status : null, requestPermission };
}
