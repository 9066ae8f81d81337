import PenLine from 'lucide-react-native/icons/pen-line';
import type { ReactNode } from 'react';

import { useJobRecord } from '../../../common/job/JobRecordContext';
import { useAmountFormatter } from '../../../common/job/useAmountFormatter';
import { filterByStatus } from '../../../domain/changeOrder/changeOrder';
import { sumTotalsMinor } from '../../../domain/changeOrder/changeOrderCosts';
import { Button } from '../../../ui/Button';
import { Notice } from '../../../ui/Notice';
import { Row } from '../../../ui/Stacks';
import { SEND_PENDING_ACTION, SIGN_ACTION, startBatchAction } from './batchActions';

export function PendingChangeOrdersNotice(): ReactNode {
  const record = useJobRecord();
  const formatAmount = useAmountFormatter();
  const pendingChangeOrders = filterByStatus(record.changeOrders, 'pending');
  if (pendingChangeOrders.length === 0) return null;

  return (
    <Notice
      tone="warning"
      title={`${pendingChangeOrders.length} pending: ${formatAmount(sumTotalsMinor(pendingChangeOrders))}`}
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
