import { router } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';

import { useJobRecord } from '../../../common/job/JobRecordContext';
import {
  getChangeOrderUrl,
  getSendUrl,
  getSignUrl,
} from '../../../common/navigation/changeOrderUrls';
import { isKnownToClient } from '../../../domain/changeOrder/sentContent';
import { Button } from '../../../ui/Button';
import { useTranslator } from '../../../ui/LocaleContext';
import { Row } from '../../../ui/Stacks';
import type { ChangeOrderProps } from '../withChangeOrder';

export function ChangeOrderFooter({ changeOrder }: ChangeOrderProps): ReactNode {
  const t = useTranslator();
  const record = useJobRecord();
  const { job } = record;
  const { id, status, cancellation } = changeOrder;
  const canSend =
    status === 'authorized' || (status === 'voided' && isKnownToClient(record, changeOrder));
  return (
    <Row canWrap>
      <Button
        icon={Copy}
        label={cancellation ? t('Redo') : t('Duplicate')}
        canGrow
        // The form and the new change order each replace their predecessor, so the stack does not grow.
        onPress={() => router.replace(getChangeOrderUrl(job.id, id, 'duplicate'))}
      />
      {status === 'pending' && (
        <Button
          variant="primary"
          label={t('Get signature')}
          canGrow
          onPress={() => router.navigate(getSignUrl(job.id, [id]))}
        />
      )}
      {canSend && (
        <Button
          variant="primary"
          label={status === 'voided' ? t('Send void notice') : t('Send copy')}
          canGrow
          onPress={() => router.navigate(getSendUrl(job.id, [id]))}
        />
      )}
    </Row>
  );
}
