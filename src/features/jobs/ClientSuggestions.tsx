import { compact } from 'es-toolkit';
import UserRound from 'lucide-react-native/icons/user-round';
import { type ReactNode, useState } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { suggestClients } from '../../domain/job/earlierClients';
import type { JobSummary } from '../../domain/job/jobSummary';
import { useAppSelector } from '../../store/hooks';
import { selectJobSummaries } from '../../store/jobListSlice';
import { useTranslator } from '../../ui/LocaleContext';
import { NavigationRow } from '../../ui/NavigationRow';
import { Section } from '../../ui/Section';
import type { JobFormInput, JobFormOutput } from './jobSchema';

const CONTACT_FIELDS = ['clientPhone', 'clientEmail', 'address'] as const;

/** Offers earlier clients that match the typed name. Choosing one fills in the fields left empty. */
export function ClientSuggestions({
  form,
}: {
  form: UseFormReturn<JobFormInput, unknown, JobFormOutput>;
}): ReactNode {
  const t = useTranslator();
  const summaries = useAppSelector(selectJobSummaries);
  const typedName = useWatch({ control: form.control, name: 'clientName' });
  const [selectedClient, setSelectedClient] = useState<JobSummary | null>(null);
  const suggestions =
    typedName === selectedClient?.clientName ? [] : suggestClients(summaries, typedName);
  if (suggestions.length === 0) return null;

  function selectClient(client: JobSummary): void {
    const replaceableFields = CONTACT_FIELDS.filter((field) =>
      ['', selectedClient?.[field]].includes(form.getValues(field)),
    );
    for (const field of ['clientName', 'clientLanguage', ...replaceableFields] as const) {
      form.setValue(field, client[field], { shouldDirty: true });
    }
    setSelectedClient(client);
  }

  return (
    <Section title={t('Earlier clients')}>
      {suggestions.map((client) => (
        <NavigationRow
          key={client.id}
          icon={UserRound}
          label={client.clientName}
          detail={compact([client.address, client.clientPhone]).join(' · ')}
          onPress={() => selectClient(client)}
        />
      ))}
    </Section>
  );
}
