import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { DraftLoadScreen } from '../../../common/drafts/DraftLoadScreen';
import { useStoredDraft } from '../../../common/drafts/useStoredDraft';
import { useJobRecord } from '../../../common/job/JobRecordContext';
import {
  getChangeOrderUrl,
  getNewChangeOrderUrl,
} from '../../../common/navigation/changeOrderUrls';
import { navigateBack } from '../../../common/navigation/routes';
import { useServices } from '../../../services/ServicesContext';
import { useAppDispatch } from '../../../store/hooks';
import { Header } from '../../../ui/Header';
import { useLocale } from '../../../ui/LocaleContext';
import { Screen } from '../../../ui/Screen';
import { Text } from '../../../ui/Text';
import { ChangeOrderDraftCard } from '../ChangeOrderDraftCard';
import { getNewChangeOrderDraftId, hasUnsavedInput } from '../changeOrderDrafts';
import { createChangeOrder } from '../changeOrderThunks';
import { type ChangeOrderProps, withChangeOrder } from '../withChangeOrder';
import { ChangeOrderForm } from './ChangeOrderForm';
import { type ChangeOrderFormInput, convertChangeOrderToInput } from './changeOrderFormInput';

const TITLE = 'Duplicate';

/** Starts a new change order with the terms of `source`. Its photos show other damage, so none are copied. */
function DuplicateChangeOrder({ changeOrder: source }: ChangeOrderProps): ReactNode {
  const dispatch = useAppDispatch();
  const { crypto } = useServices();
  const record = useJobRecord();
  const locale = useLocale();
  const [newId] = useState(() => crypto.randomUUID());
  const [isDraftDiscarded, setIsDraftDiscarded] = useState(false);
  const { job } = record;
  const draftId = getNewChangeOrderDraftId(job.id);
  const load = useStoredDraft<ChangeOrderFormInput>(draftId);

  if (load.status !== 'loaded') return <DraftLoadScreen title={TITLE} load={load} />;
  if (load.value && hasUnsavedInput(record, load.value) && !isDraftDiscarded) {
    return (
      <Screen header={<Header title={TITLE} onBack={navigateBack} />}>
        <Text>
          Another change order is not saved yet. Resume it, or discard it to make the duplicate.
        </Text>
        <ChangeOrderDraftCard
          title="Draft"
          draftId={draftId}
          draft={load.value}
          onResume={() => router.replace(getNewChangeOrderUrl(job.id))}
          onDiscarded={() => setIsDraftDiscarded(true)}
        />
      </Screen>
    );
  }
  const duplicate = { id: newId, photoIds: [], terms: source.terms };
  return (
    <ChangeOrderForm
      title={TITLE}
      subtitle={`From change order ${source.number}`}
      draftId={draftId}
      initialInput={convertChangeOrderToInput(duplicate, job.currency, locale)}
      onSave={(id, input) => dispatch(createChangeOrder(job.id, { ...input, id }))}
      onSavedAsPending={(id) => router.replace(getChangeOrderUrl(job.id, id))}
    />
  );
}

export const DuplicateChangeOrderScreen = withChangeOrder(DuplicateChangeOrder);
