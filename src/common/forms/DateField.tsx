import { type ReactNode, useState } from 'react';

import { formatDate, type IsoDate } from '../../domain/time';
import { useServices } from '../../services/ServicesContext';
import { getToday } from '../../services/systemClock';
import { Field, type FieldProps } from '../../ui/Field';
import { useLocale } from '../../ui/LocaleContext';
import { PickerButton } from '../../ui/PickerButton';

interface DateFieldProps extends FieldProps {
  value: IsoDate;
  onChange: (date: IsoDate) => void;
}

/** Picks today or an earlier date with the platform's picker. */
export function DateField({ value, onChange, ...fieldProps }: DateFieldProps): ReactNode {
  const { DatePicker, clock } = useServices();
  const locale = useLocale();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <Field {...fieldProps}>
      <PickerButton
        label={fieldProps.label}
        valueText={formatDate(value, locale)}
        onPress={() => setIsOpen(!isOpen)}
      />
      {isOpen && (
        <DatePicker
          value={value}
          maxDate={getToday(clock)}
          onSelect={onChange}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}
