import DateTimePicker from '@react-native-community/datetimepicker';
import { type ReactElement, useCallback } from 'react';
import { Platform } from 'react-native';

import { getLocalDate } from '../domain/time';
import type { DatePickerProps } from '../services/pickers';

export function DatePicker({ value, maxDate, onSelect, onDismiss }: DatePickerProps): ReactElement {
  // Android resets the open dialog whenever a callback's identity changes.
  const handleValueChange = useCallback(
    (_event: unknown, date: Date) => {
      onSelect(getLocalDate(date.toISOString(), -date.getTimezoneOffset()));
    },
    [onSelect],
  );

  return (
    <DateTimePicker
      mode="date"
      display={Platform.OS === 'ios' ? 'inline' : 'default'}
      // A date with a time parses in the local time zone, which the picker uses. A bare date is UTC.
      value={new Date(`${value}T12:00:00`)}
      maximumDate={new Date(`${maxDate}T23:59:59`)}
      onValueChange={handleValueChange}
      onDismiss={onDismiss}
    />
  );
}
