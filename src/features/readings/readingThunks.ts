import {
  calculateDewPointResult,
  type EnvReading,
  type Measurements,
} from '../../domain/reading/reading';
import { addReading, setReadingInvalid } from '../../domain/reading/readingLog';
import type { AppThunk } from '../../store/createAppStore';
import { updateJobRecord } from '../../store/jobRecordThunks';

export function saveReading(
  jobId: string,
  measurements: Measurements,
  label: string,
): AppThunk<Promise<EnvReading>> {
  return async (dispatch, _getState, { services }) => {
    const { timeUtc, utcOffsetMinutes } = services.clock.getCurrentTime();
    const reading: EnvReading = {
      ...measurements,
      ...calculateDewPointResult(measurements),
      id: services.crypto.randomUUID(),
      label,
      takenAtUtc: timeUtc,
      utcOffsetMinutes,
    };
    await dispatch(updateJobRecord(jobId, (record) => addReading(record, reading)));
    return reading;
  };
}

export function saveReadingValidity(
  jobId: string,
  readingId: string,
  isInvalid: boolean,
): AppThunk {
  return async (dispatch) => {
    await dispatch(
      updateJobRecord(jobId, (record) => setReadingInvalid(record, readingId, isInvalid)),
    );
  };
}
