import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';

import { FormSelectField, FormTextField } from '../../common/forms/FormFields';
import { TRADE_OPTIONS } from '../../common/profile/profileFields';
import type { JobDetails } from '../../domain/job/job';
import type { CurrencyCode } from '../../domain/money/currency';
import { Section } from '../../ui/Section';
import type { JobFormInput } from './jobSchema';

interface JobFieldsProps {
  control: Control<JobFormInput, unknown, JobDetails>;
  currencyCode: CurrencyCode;
  isNewJob?: boolean;
}

export function JobFields({ control, currencyCode, isNewJob = false }: JobFieldsProps): ReactNode {
  return (
    <>
      <FormTextField
        control={control}
        name="clientName"
        label="Client name"
        content="name"
        autoFocus={isNewJob}
        hint={isNewJob ? 'All you need to start. The rest can wait.' : undefined}
      />
      <Section title="Job (optional)" gap="lg">
        <FormTextField control={control} name="title" label="Job title" content="sentence" />
        <FormTextField
          control={control}
          name="siteLabel"
          label="Site label"
          content="sentence"
          hint="For example, Garage or Unit 4B."
        />
        <FormTextField control={control} name="address" label="Site address" content="name" />
        <FormSelectField control={control} name="trade" label="Trade" options={TRADE_OPTIONS} />
      </Section>
      <Section title="Client contact (optional)" gap="lg">
        <FormTextField control={control} name="clientPhone" label="Client phone" content="phone" />
        <FormTextField control={control} name="clientEmail" label="Client e-mail" content="email" />
      </Section>
      <Section title="Contract (optional)" gap="lg">
        <FormTextField
          control={control}
          name="originalPriceMinor"
          label={`Original price (${currencyCode})`}
          content="decimal"
          hint="With a price, the client sees the new total on each change."
        />
        <FormTextField
          control={control}
          name="reference"
          label="Reference"
          content="code"
          hint="Claim, permit or purchase order number."
        />
        <FormTextField
          control={control}
          name="notes"
          label="Private notes"
          content="paragraph"
          hint="Only you see these. They never print."
        />
      </Section>
    </>
  );
}
