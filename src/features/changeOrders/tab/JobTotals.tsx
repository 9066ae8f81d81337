import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';

import { listJobTotalRows } from '../../../documents/parts/totals';
import { filterByStatus } from '../../../domain/changeOrder';
import { sumTotalsMinor } from '../../../domain/changeOrderCosts';
import { Button } from '../../../ui/Button';
import { useJobRecord } from '../../jobs/JobRecordContext';
import { useLocale } from '../../locale/localeHooks';
import { AmountTable } from '../AmountTable';
import { SEND_SIGNED_ACTION, startBatchAction } from './batchActions';

/** What the client has agreed to pay so far. */
export function JobTotals(): ReactNode {
  const record = useJobRecord();
  const locale = useLocale();
  const authorizedItems = filterByStatus(record.changeOrders, 'authorized');
  const authorizedMinor = sumTotalsMinor(authorizedItems);

  return (
    <>
      <AmountTable rows={listJobTotalRows(record.job, authorizedMinor, locale)} />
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
