import { MS_PER_MINUTE } from './time';

type DateTimeFields = [month: number, day: number, year: number, hour: number, minute: number];

/** Returns a function from an instant to the offset of the IANA `timeZone`, in minutes east. */
export function createUtcOffsetReader(timeZone: string): (timeMs: number) => number {
  const dateTimeFormat = new Intl.DateTimeFormat('en-US', {
    timeZone,
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
    hour12: false,
  });
  return (timeMs) => {
    const fields = dateTimeFormat.format(timeMs).match(/\d+/g)?.map(Number);
    const [month, day, year, hour, minute] = fields as DateTimeFields;
    // With `hour12: false`, some engines print midnight as hour 24.
    const localTimeMs = Date.UTC(year, month - 1, day, hour % 24, minute);
    return localTimeMs / MS_PER_MINUTE - Math.floor(timeMs / MS_PER_MINUTE);
  };
}
