import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';

import { filterByStatus } from '../../../domain/changeOrder';
import { sumTotalsMinor } from '../../../domain/changeOrderCosts';
import { Button } from '../../../ui/Button';
import { useJobRecord } from '../../jobs/JobRecordContext';
import { AmountTable } from '../AmountTable';
import { useAmountFormatter } from '../useAmountFormatter';
import { SEND_SIGNED_ACTION, startBatchAction } from './batchActions';

/** What the client has agreed to pay so far. */
export function JobTotals(): ReactNode {
  const record = useJobRecord();
  const formatAmount = useAmountFormatter();
  const { originalPriceMinor } = record.job;
  const authorizedItems = filterByStatus(record.changeOrders, 'authorized');
  const authorizedMinor = sumTotalsMinor(authorizedItems);
  const authorizedRow = { label: 'Authorized changes', amount: formatAmount(authorizedMinor) };

  return (
    <>
      {originalPriceMinor === null ? (
        <AmountTable rows={[]} totalRow={authorizedRow} />
      ) : (
        <AmountTable
          rows={[
            { label: 'Original price', amount: formatAmount(originalPriceMinor) },
            authorizedRow,
          ]}
          totalRow={{
            label: 'New total',
            amount: formatAmount(originalPriceMinor + authorizedMinor),
          }}
        />
      )}
      {authorizedItems.length > 0 && (
        <Button
          variant="tertiary"
          icon={Send}
          label="Send signed copy"
          onPress={() => startBatchAction(record, SEND_SIGNED_ACTION)}
        />
      )}
    </>
  );
}
