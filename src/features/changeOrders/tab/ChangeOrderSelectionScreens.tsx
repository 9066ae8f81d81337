import { xor } from 'es-toolkit';
import truncate from 'es-toolkit/compat/truncate';
import { router } from 'expo-router';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { type ReactNode, useState } from 'react';

import { AmountTable } from '../../../common/job/AmountTable';
import { useJobRecord } from '../../../common/job/JobRecordContext';
import { useAmountFormatter } from '../../../common/job/useAmountFormatter';
import { navigateBack } from '../../../common/navigation/routes';
import { filterByStatus } from '../../../domain/changeOrder/changeOrder';
import { sumTotalsMinor } from '../../../domain/changeOrder/changeOrderCosts';
import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';
import { Header } from '../../../ui/Header';
import { List } from '../../../ui/List';
import { useTranslator } from '../../../ui/LocaleContext';
import { Screen } from '../../../ui/Screen';
import { SelectionRow } from '../../../ui/SelectionRow';
import {
  type BatchAction,
  NOTE_APPROVAL_ACTION,
  SEND_PENDING_ACTION,
  SEND_SIGNED_ACTION,
  SIGN_ACTION,
} from './batchActions';

const TRUNCATION_OPTIONS = { length: 70, omission: '…' };

/** Lists the change orders that `action` applies to. */
function ChangeOrderSelection({ action }: { action: BatchAction }): ReactNode {
  const t = useTranslator();
  const record = useJobRecord();
  const { job, changeOrders } = record;
  const formatAmount = useAmountFormatter();
  const [excludedIds, setExcludedIds] = useState<ReadonlySet<string>>(
    () => new Set(action.listUnselectedIds?.(record)),
  );
  const candidates = filterByStatus(changeOrders, action.status);
  const selectedChangeOrders = candidates.filter(({ id }) => !excludedIds.has(id));
  const selectedIds = selectedChangeOrders.map(({ id }) => id);
  const areAllSelected = selectedChangeOrders.length === candidates.length;

  function toggleAll(): void {
    setExcludedIds(new Set(areAllSelected ? selectedIds : []));
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <Header
          title={t(action.title)}
          subtitle={t('Choose the change orders')}
          onBack={navigateBack}
        />
      }
      footer={
        <>
          <AmountTable
            rows={[
              { label: t('Total'), amount: formatAmount(sumTotalsMinor(selectedChangeOrders)) },
            ]}
          />
          <Button
            variant="primary"
            label={t(action.confirmLabel, { count: selectedIds.length })}
            isDisabled={selectedIds.length === 0}
            onPress={() => router.replace(action.getUrl(job.id, selectedIds))}
          />
        </>
      }
    >
      <List
        items={candidates}
        getKey={({ id }) => id}
        header={
          candidates.length > 0 && (
            <SelectionRow
              role="checkbox"
              label={t('Select all')}
              isSelected={areAllSelected}
              onPress={toggleAll}
            />
          )
        }
        emptyState={
          <EmptyState
            icon={ListChecks}
            title={t('Nothing to choose')}
            message={t('Go back to the job.')}
          />
        }
        renderItem={({ id, number, totalMinor, terms }) => (
          <SelectionRow
            role="checkbox"
            label={`#${number} · ${formatAmount(totalMinor)}`}
            detail={truncate(terms.description, TRUNCATION_OPTIONS)}
            isSelected={!excludedIds.has(id)}
            onPress={() => setExcludedIds(new Set(xor([...excludedIds], [id])))}
          />
        )}
      />
    </Screen>
  );
}

export function SignSelectionScreen(): ReactNode {
  return <ChangeOrderSelection action={SIGN_ACTION} />;
}

export function SendPendingSelectionScreen(): ReactNode {
  return <ChangeOrderSelection action={SEND_PENDING_ACTION} />;
}

export function SendSignedSelectionScreen(): ReactNode {
  return <ChangeOrderSelection action={SEND_SIGNED_ACTION} />;
}

export function ApprovalSelectionScreen(): ReactNode {
  return <ChangeOrderSelection action={NOTE_APPROVAL_ACTION} />;
}
