import { useEffect } from 'react';

import { useServices } from '../../services/ServicesContext';
import { createCleanupErrorHandler } from '../../storage/errorLog';
import { deleteExpiredSharedFiles } from '../../storage/sharedFiles';

const CHECK_INTERVAL_MS = 60_000;

/** Deletes expired shared files while the app stays open, which can be for days. */
export function useSharedFileExpiry(): void {
  const services = useServices();
  useEffect(() => {
    const intervalId = setInterval(() => {
      deleteExpiredSharedFiles(services).catch(createCleanupErrorHandler(services));
    }, CHECK_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [services]);
}
