import { router } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';

import { useJobRecord } from '../../../common/job/JobRecordContext';
import {
  getChangeOrderUrl,
  getSendUrl,
  getSignUrl,
} from '../../../common/navigation/changeOrderUrls';
import { Button } from '../../../ui/Button';
import { Row } from '../../../ui/Stacks';
import type { ChangeOrderProps } from '../withChangeOrder';

export function ChangeOrderFooter({ changeOrder: { id, status } }: ChangeOrderProps): ReactNode {
  const { job } = useJobRecord();
  return (
    <Row canWrap>
      <Button
        icon={Copy}
        label="Duplicate"
        canGrow
        // The form and the new change order each replace their predecessor, so the stack does not grow.
        onPress={() => router.replace(getChangeOrderUrl(job.id, id, 'duplicate'))}
      />
      {status === 'pending' && (
        <Button
          variant="primary"
          label="Get signature"
          canGrow
          onPress={() => router.navigate(getSignUrl(job.id, [id]))}
        />
      )}
      {status === 'authorized' && (
        <Button
          variant="primary"
          label="Send copy"
          canGrow
          onPress={() => router.navigate(getSendUrl(job.id, [id]))}
        />
      )}
    </Row>
  );
}
