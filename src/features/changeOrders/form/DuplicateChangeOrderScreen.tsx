import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { DraftLoadScreen } from '../../../common/drafts/DraftLoadScreen';
import { useJobRecord } from '../../../common/job/JobRecordContext';
import { useLocaleInfo } from '../../../common/locale/localeHooks';
import {
  getChangeOrderUrl,
  getNewChangeOrderUrl,
} from '../../../common/navigation/changeOrderUrls';
import { navigateBack } from '../../../common/navigation/routes';
import { useServices } from '../../../services/ServicesContext';
import { useAppDispatch } from '../../../store/hooks';
import { Header } from '../../../ui/Header';
import { useTranslator } from '../../../ui/LocaleContext';
import { Screen } from '../../../ui/Screen';
import { Text } from '../../../ui/Text';
import { ChangeOrderDraftCard } from '../ChangeOrderDraftCard';
import {
  getNewChangeOrderDraftId,
  hasUnsavedInput,
  useStoredChangeOrderDraft,
} from '../changeOrderDrafts';
import { createChangeOrder } from '../changeOrderThunks';
import { type ChangeOrderProps, withChangeOrder } from '../withChangeOrder';
import { ChangeOrderForm } from './ChangeOrderForm';
import { convertChangeOrderToInput } from './changeOrderFormInput';

/**
 * Starts a new change order with the terms of `source`. A declined or voided one is redone for the
 * same damage, so its photos are copied too. A duplicate of any other is for other damage.
 */
function DuplicateChangeOrder({ changeOrder: source }: ChangeOrderProps): ReactNode {
  const t = useTranslator();
  const dispatch = useAppDispatch();
  const { crypto } = useServices();
  const record = useJobRecord();
  const { locale } = useLocaleInfo();
  const [newId] = useState(() => crypto.randomUUID());
  const [isDraftDiscarded, setIsDraftDiscarded] = useState(false);
  const { job } = record;
  const draftId = getNewChangeOrderDraftId(job.id);
  const load = useStoredChangeOrderDraft(draftId);
  const isRedo = source.cancellation !== null;
  const title = isRedo ? t('Redo') : t('Duplicate');

  if (load.status !== 'loaded') return <DraftLoadScreen title={title} load={load} />;
  if (load.value && hasUnsavedInput(record, load.value) && !isDraftDiscarded) {
    return (
      <Screen header={<Header title={title} onBack={navigateBack} />}>
        <Text>
          {t('Another change order is not saved yet. Resume it, or discard it to start this one.')}
        </Text>
        <ChangeOrderDraftCard
          title={t('Draft')}
          draftId={draftId}
          draft={load.value}
          onResume={() => router.replace(getNewChangeOrderUrl(job.id))}
          onDiscarded={() => setIsDraftDiscarded(true)}
        />
      </Screen>
    );
  }
  const duplicate = { id: newId, photoIds: isRedo ? source.photoIds : [], terms: source.terms };
  return (
    <ChangeOrderForm
      title={title}
      subtitle={t('From change order {number}', { number: source.number })}
      draftId={draftId}
      initialInput={convertChangeOrderToInput(duplicate, job.currency, locale)}
      onSave={(id, input) => dispatch(createChangeOrder(job.id, { ...input, id }))}
      onSavedAsPending={(id) => router.replace(getChangeOrderUrl(job.id, id))}
    />
  );
}

export const DuplicateChangeOrderScreen = withChangeOrder(DuplicateChangeOrder);
