import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactNode, useCallback, useState } from 'react';
import { useAsyncValue } from '../../common/async/useAsyncValue';
import { DiscardDraftButton } from '../../common/drafts/DiscardDraftButton';
import { DraftLoadScreen } from '../../common/drafts/DraftLoadScreen';
import { loadDraft } from '../../common/drafts/draftThunks';
import { useJobRecord } from '../../common/job/JobRecordContext';
import { useAmountFormatter } from '../../common/job/useAmountFormatter';
import { getChangeOrderUrl } from '../../common/navigation/changeOrderUrls';
import { navigateBack } from '../../common/navigation/routes';
import { type ChangeOrder, filterPendingByIds } from '../../domain/changeOrder/changeOrder';
import type { AppThunk } from '../../store/createAppStore';
import { useAppDispatch } from '../../store/hooks';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Header } from '../../ui/Header';
import { useTranslator } from '../../ui/LocaleContext';
import { Screen } from '../../ui/Screen';
import { Row } from '../../ui/Stacks';
import { getEditDraftId } from './changeOrderDrafts';
import type { ChangeOrderProps } from './withChangeOrder';

function listEditedChangeOrders(
  jobId: string,
  changeOrders: readonly ChangeOrder[],
): AppThunk<Promise<ChangeOrder[]>> {
  return async (dispatch) => {
    const drafts = await Promise.all(
      changeOrders.map(({ id }) => dispatch(loadDraft(getEditDraftId(jobId, id)))),
    );
    return changeOrders.filter((_changeOrder, index) => drafts[index] !== null);
  };
}

function UnsavedEditQuestion({
  changeOrder: { id, number, totalMinor },
  onDiscarded,
}: ChangeOrderProps & { onDiscarded: () => void }): ReactNode {
  const t = useTranslator();
  const { job } = useJobRecord();
  const formatAmount = useAmountFormatter();
  const footer = (
    <Row canWrap>
      <DiscardDraftButton draftId={getEditDraftId(job.id, id)} onDiscarded={onDiscarded} />
      <Button
        variant="primary"
        canGrow
        label={t('Finish the edit')}
        onPress={() => router.replace(getChangeOrderUrl(job.id, id, 'edit'))}
      />
    </Row>
  );
  return (
    <Screen
      header={<Header title={t('Change order {number}', { number })} onBack={navigateBack} />}
      footer={footer}
    >
      <EmptyState
        icon={Pencil}
        title={t('Finish your edit first?')}
        message={t(
          'Change order {number} has an edit that was never saved. Finish it, or discard it and go on at {amount}.',
          { number, amount: formatAmount(totalMinor) },
        )}
      />
    </Screen>
  );
}

interface UnsavedEditGateProps {
  /** Read once, on mount. */
  changeOrderIds: readonly string[];
  children: ReactNode;
}

/** Mounts `children` only after asking about each unsaved edit to these change orders. */
export function UnsavedEditGate({ changeOrderIds, children }: UnsavedEditGateProps): ReactNode {
  const dispatch = useAppDispatch();
  const t = useTranslator();
  const { job, changeOrders } = useJobRecord();
  const [pendingChangeOrders] = useState(() => filterPendingByIds(changeOrders, changeOrderIds));
  const [discardedCount, setDiscardedCount] = useState(0);
  const load = useAsyncValue(
    useCallback(
      () => dispatch(listEditedChangeOrders(job.id, pendingChangeOrders)),
      [dispatch, job.id, pendingChangeOrders],
    ),
  );

  if (load.status !== 'loaded') return <DraftLoadScreen title={t('Change orders')} load={load} />;
  const changeOrder = load.value[discardedCount];
  if (!changeOrder) return children;
  return (
    <UnsavedEditQuestion
      key={changeOrder.id}
      changeOrder={changeOrder}
      onDiscarded={() => setDiscardedCount(discardedCount + 1)}
    />
  );
}
