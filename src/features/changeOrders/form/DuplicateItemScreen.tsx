import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { DraftLoadScreen } from '../../../common/drafts/DraftLoadScreen';
import { useStoredDraft } from '../../../common/drafts/useStoredDraft';
import { useJobRecord } from '../../../common/job/JobRecordContext';
import { useLocale } from '../../../common/locale/localeHooks';
import { getItemUrl, getNewItemUrl } from '../../../common/navigation/changeOrderUrls';
import { navigateBack } from '../../../common/navigation/routes';
import { useServices } from '../../../services/ServicesContext';
import { useAppDispatch } from '../../../store/hooks';
import { Header } from '../../../ui/Header';
import { Screen } from '../../../ui/Screen';
import { Text } from '../../../ui/Text';
import { createChangeOrder } from '../changeOrderThunks';
import { ItemDraftCard } from '../ItemDraftCard';
import { getNewItemDraftId, isUnfinishedItem } from '../itemDrafts';
import { type ChangeOrderProps, withChangeOrder } from '../withChangeOrder';
import { ItemForm } from './ItemForm';
import { convertItemToInput, type ItemFormInput } from './itemFormInput';

const TITLE = 'Duplicate';

/** Starts a new item with the terms of `source`. Its photos show other damage, so none are copied. */
function DuplicateItem({ changeOrder: source }: ChangeOrderProps): ReactNode {
  const dispatch = useAppDispatch();
  const { crypto } = useServices();
  const record = useJobRecord();
  const locale = useLocale();
  const [newId] = useState(() => crypto.randomUUID());
  const [isDraftDiscarded, setIsDraftDiscarded] = useState(false);
  const { job } = record;
  const draftId = getNewItemDraftId(job.id);
  const load = useStoredDraft<ItemFormInput>(draftId);

  if (load.status !== 'loaded') return <DraftLoadScreen title={TITLE} load={load} />;
  if (load.value && isUnfinishedItem(record, load.value) && !isDraftDiscarded) {
    return (
      <Screen header={<Header title={TITLE} onBack={navigateBack} />}>
        <Text>
          Another change order is not saved yet. Resume it, or discard it to make the duplicate.
        </Text>
        <ItemDraftCard
          title="Draft"
          draftId={draftId}
          draft={load.value}
          onResume={() => router.replace(getNewItemUrl(job.id))}
          onDiscarded={() => setIsDraftDiscarded(true)}
        />
      </Screen>
    );
  }
  const duplicate = { id: newId, photoIds: [], terms: source.terms };
  return (
    <ItemForm
      title={TITLE}
      subtitle={`From change order ${source.number}`}
      draftId={draftId}
      initialInput={convertItemToInput(duplicate, job.currency, locale)}
      onSave={(id, input) => dispatch(createChangeOrder(job.id, { ...input, id }))}
      onSavedAsPending={(id) => router.replace(getItemUrl(job.id, id))}
    />
  );
}

export const DuplicateItemScreen = withChangeOrder(DuplicateItem);
