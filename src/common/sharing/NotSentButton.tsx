import type { ReactNode } from 'react';
import { isDeliveryRemovable } from '../../domain/approval/delivery';
import { filterByIds } from '../../domain/changeOrder/changeOrder';
import { useAppDispatch } from '../../store/hooks';
import { useTranslator } from '../../ui/LocaleContext';
import { ConfirmActionButton } from '../async/ConfirmActionButton';
import { useJobRecord } from '../job/JobRecordContext';
import { deleteDeliveries } from './recordDelivery';

/** Removes the removable ones of `deliveryIds` from the open job. Renders nothing without any. */
export function NotSentButton({ deliveryIds }: { deliveryIds: readonly string[] }): ReactNode {
  const dispatch = useAppDispatch();
  const t = useTranslator();
  const record = useJobRecord();
  const removableIds = filterByIds(record.deliveries, deliveryIds)
    .filter((delivery) => isDeliveryRemovable(record, delivery))
    .map(({ id }) => id);

  if (removableIds.length === 0) return null;
  return (
    <ConfirmActionButton
      label={t('I did not send it')}
      title={t('Remove this send?')}
      message={t('The job will no longer show that the client got this document.')}
      confirmLabel={t('Remove')}
      onConfirm={() => dispatch(deleteDeliveries(record.job.id, removableIds))}
    />
  );
}
