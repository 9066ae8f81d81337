import PenLine from 'lucide-react-native/icons/pen-line';
import type { ReactNode } from 'react';

import { filterByStatus } from '../../../domain/changeOrder';
import { sumTotalsMinor } from '../../../domain/changeOrderCosts';
import { Button } from '../../../ui/Button';
import { Notice } from '../../../ui/Notice';
import { Row } from '../../../ui/Stacks';
import { useJobRecord } from '../../jobs/JobRecordContext';
import { useAmountFormatter } from '../useAmountFormatter';
import { SEND_PENDING_ACTION, SIGN_ACTION, startBatchAction } from './batchActions';

export function PendingItemsNotice(): ReactNode {
  const record = useJobRecord();
  const formatAmount = useAmountFormatter();
  const pendingItems = filterByStatus(record.changeOrders, 'pending');
  if (pendingItems.length === 0) return null;

  return (
    <Notice
      tone="warning"
      title={`${pendingItems.length} pending: ${formatAmount(sumTotalsMinor(pendingItems))}`}
      message="Not in the total until signed."
    >
      <Row canWrap>
        <Button
          label="Send for approval"
          canGrow
          onPress={() => startBatchAction(record, SEND_PENDING_ACTION)}
        />
        <Button
          icon={PenLine}
          label="Sign"
          canGrow
          onPress={() => startBatchAction(record, SIGN_ACTION)}
        />
      </Row>
    </Notice>
  );
}
