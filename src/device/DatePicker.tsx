import DateTimePicker from '@react-native-community/datetimepicker';
import { type ReactElement, useCallback, useEffect, useRef } from 'react';
import { Platform } from 'react-native';

import { getLocalDate } from '../domain/time';
import type { DatePickerProps } from '../services/pickers';

export function DatePicker({ value, maxDate, onSelect, onDismiss }: DatePickerProps): ReactElement {
  // Android resets the open dialog whenever a callback's identity changes.
  const callbacksRef = useRef({ onSelect, onDismiss });
  useEffect(() => {
    callbacksRef.current = { onSelect, onDismiss };
  });
  const handleDismiss = useCallback(() => callbacksRef.current.onDismiss(), []);
  const handleValueChange = useCallback((_event: unknown, date: Date) => {
    callbacksRef.current.onSelect(getLocalDate(date.toISOString(), -date.getTimezoneOffset()));
    // iOS also reports each turn of the month wheel, so its picker stays open.
    if (Platform.OS === 'android') callbacksRef.current.onDismiss();
  }, []);

  return (
    <DateTimePicker
      mode="date"
      display={Platform.OS === 'ios' ? 'inline' : 'default'}
      // A date with a time parses in the local time zone, which the picker uses. A bare date is UTC.
      value={new Date(`${value}T12:00:00`)}
      maximumDate={new Date(`${maxDate}T23:59:59`)}
      onValueChange={handleValueChange}
      onDismiss={handleDismiss}
    />
  );
}
