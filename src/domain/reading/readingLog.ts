import { getById, type JobRecord, replaceById } from '../job/jobRecord';
import type { EnvReading } from './reading';

export function addReading(record: JobRecord, reading: EnvReading): JobRecord {
  return { ...record, readings: [...record.readings, { ...reading, isInvalid: false }] };
}

/** Marks a reading as entered in error, or removes the mark. No sealed stamp changes. */
export function setReadingInvalid(
  record: JobRecord,
  readingId: string,
  isInvalid: boolean,
): JobRecord {
  const reading = getById(record.readings, readingId);
  return { ...record, readings: replaceById(record.readings, { ...reading, isInvalid }) };
}
