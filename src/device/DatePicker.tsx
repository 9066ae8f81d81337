import DateTimePicker from '@react-native-community/datetimepicker';
import { type ReactElement, useCallback, useEffect, useRef } from 'react';
import { Platform } from 'react-native';

import { getLocalDate, type IsoDate, MS_PER_MINUTE } from '../domain/time';
import type { DatePickerProps } from '../services/pickers';
import { loadUtcOffsetReader } from './clock';

// The picker uses the phone's present time zone, and `Date` the one in which the app was launched.

function convertToInstant(date: IsoDate, localTime: string): Date {
  const readUtcOffset = loadUtcOffsetReader();
  const localTimeMs = Date.parse(`${date}T${localTime}Z`);
  // Daylight saving can begin or end between `localTimeMs` and the result.
  const estimatedTimeMs = localTimeMs - readUtcOffset(localTimeMs) * MS_PER_MINUTE;
  return new Date(localTimeMs - readUtcOffset(estimatedTimeMs) * MS_PER_MINUTE);
}

function convertToLocalDate(instant: Date): IsoDate {
  const readUtcOffset = loadUtcOffsetReader();
  return getLocalDate(instant.toISOString(), readUtcOffset(instant.getTime()));
}

export function DatePicker({ value, maxDate, onSelect, onDismiss }: DatePickerProps): ReactElement {
  // Android resets the open dialog whenever a callback's identity changes.
  const callbacksRef = useRef({ onSelect, onDismiss });
  useEffect(() => {
    callbacksRef.current = { onSelect, onDismiss };
  });
  const handleDismiss = useCallback(() => callbacksRef.current.onDismiss(), []);
  const handleValueChange = useCallback((_event: unknown, date: Date) => {
    callbacksRef.current.onSelect(convertToLocalDate(date));
    // iOS also reports each turn of the month wheel, so its picker stays open.
    if (Platform.OS === 'android') callbacksRef.current.onDismiss();
  }, []);

  return (
    <DateTimePicker
      mode="date"
      display={Platform.OS === 'ios' ? 'inline' : 'default'}
      value={convertToInstant(value, '12:00:00')}
      maximumDate={convertToInstant(maxDate, '23:59:59')}
      onValueChange={handleValueChange}
      onDismiss={handleDismiss}
    />
  );
}
