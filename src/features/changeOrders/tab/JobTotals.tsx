import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';

import { AmountTable } from '../../../common/job/AmountTable';
import { useJobRecord } from '../../../common/job/JobRecordContext';
import { BalanceRow } from '../../../common/payment/BalanceRow';
import { listJobTotalRows } from '../../../documents/parts/totals';
import { filterByStatus } from '../../../domain/changeOrder/changeOrder';
import { sumTotalsMinor } from '../../../domain/changeOrder/changeOrderCosts';
import { Button } from '../../../ui/Button';
import { useLocale, useTranslator } from '../../../ui/LocaleContext';
import { SEND_SIGNED_ACTION, startBatchAction } from './batchActions';

/** What the client has agreed to pay so far. */
export function JobTotals(): ReactNode {
  const t = useTranslator();
  const record = useJobRecord();
  const locale = useLocale();
  const authorizedChangeOrders = filterByStatus(record.changeOrders, 'authorized');
  const authorizedMinor = sumTotalsMinor(authorizedChangeOrders);

  return (
    <>
      <AmountTable rows={listJobTotalRows(record.job, authorizedMinor, locale)} />
      <BalanceRow />
      {authorizedChangeOrders.length > 0 && (
        <Button
          variant="tertiary"
          icon={Send}
          label={t('Send signed copy')}
          onPress={() => startBatchAction(record, SEND_SIGNED_ACTION)}
        />
      )}
    </>
  );
}
