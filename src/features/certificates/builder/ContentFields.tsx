import type { ReactNode } from 'react';

import { DateField } from '../../../common/forms/DateField';
import { FormTextField } from '../../../common/forms/FormFields';
import { MAX_TEXT_LENGTHS } from '../../../domain/limits';
import { Section } from '../../../ui/Section';
import { ExcludedChangeOrdersNotice } from '../ExcludedChangeOrdersNotice';
import { AuthorizedChangeOrders } from './AuthorizedChangeOrders';
import { PairField } from './PairField';
import type { CertificateForm } from './useCertificateForm';

const TEXT_FIELDS = [
  { name: 'workSummary', label: 'Work summary' },
  { name: 'warranty', label: 'Warranty' },
  { name: 'outstandingItems', label: 'Outstanding items' },
] as const;

export function ContentFields({ form, pair, content }: CertificateForm): ReactNode {
  return (
    <>
      <Section title="Photos on page 1" gap="md">
        <PairField value={pair} onChange={({ id }) => form.setValue('pairId', id)} />
      </Section>
      <Section title="Change orders on page 2" gap="md">
        <AuthorizedChangeOrders content={content} />
        <ExcludedChangeOrdersNotice />
      </Section>
      <Section title="Details" gap="md">
        <DateField
          label="Completion date"
          value={content.completedOn}
          onChange={(date) => form.setValue('completedOn', date)}
        />
        {TEXT_FIELDS.map(({ name, label }) => (
          <FormTextField
            key={name}
            control={form.control}
            name={name}
            label={label}
            hint={`Optional. Up to ${MAX_TEXT_LENGTHS[name]} characters.`}
            content="paragraph"
          />
        ))}
      </Section>
    </>
  );
}
