import { type ReactNode, useState } from 'react';

import type { DatePickerProps } from '../../../src/services/pickers';

export function DatePicker({ value, maxDate, onSelect, onDismiss }: DatePickerProps): ReactNode {
  const [date, setDate] = useState(value);

  function submitDate(): void {
    onSelect(date);
    onDismiss();
  }

  return (
    <form className="date-picker" aria-label="Date picker" action={submitDate}>
      <input
        type="date"
        aria-label="Selected date"
        required
        max={maxDate}
        value={date}
        onChange={(event) => setDate(event.target.value)}
      />
      <button type="submit">OK</button>
      <button type="button" onClick={onDismiss}>
        Cancel
      </button>
    </form>
  );
}
