import { getLocalDate, type IsoDate } from '../../domain/time';
import { useServices } from '../../services/ServicesContext';
import { useAppSelector } from '../../store/hooks';
import { selectSettings } from '../../store/sessionSlice';

/** Null before the first backup. */
export function useLastBackupDate(): IsoDate | null {
  const { lastBackupAtUtc } = useAppSelector(selectSettings);
  const { clock } = useServices();
  return (
    lastBackupAtUtc &&
    getLocalDate(lastBackupAtUtc, clock.getUtcOffsetMinutes(Date.parse(lastBackupAtUtc)))
  );
}
