import Check from 'lucide-react-native/icons/check';
import Undo from 'lucide-react-native/icons/undo-2';
import { type ReactNode, useState } from 'react';

import { useAsyncAction } from '../../../common/async/useAsyncAction';
import { useJobRecord } from '../../../common/job/JobRecordContext';
import { JobStatusChip } from '../../../common/job/JobStatusChip';
import { formatDate } from '../../../domain/time';
import { useAppDispatch } from '../../../store/hooks';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { useLocale, useTranslator } from '../../../ui/LocaleContext';
import { ErrorNotice } from '../../../ui/Notice';
import { Column, Row } from '../../../ui/Stacks';
import { Text } from '../../../ui/Text';
import { reopenJob } from '../certificateThunks';
import { MarkCompleteDialog } from './MarkCompleteDialog';

/** The job's status, with the control that changes it until a certificate is issued. */
export function CompletionCard(): ReactNode {
  const dispatch = useAppDispatch();
  const { id, status, completedOn } = useJobRecord().job;
  const t = useTranslator();
  const locale = useLocale();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const reopening = useAsyncAction(() => dispatch(reopenJob(id)));
  return (
    <Card>
      <Column gap="xs">
        <Row canWrap isJustified>
          <Text variant="heading">
            {status === 'certified' ? t('Signed and sealed') : t('Not issued yet')}
          </Text>
          <JobStatusChip status={status} />
        </Row>
        <Text color="textSecondary">
          {completedOn
            ? t('Work completed {date}', { date: formatDate(completedOn, locale) })
            : t('Work in progress')}
        </Text>
      </Column>
      <ErrorNotice message={reopening.errorMessage} />
      {status === 'open' && (
        <Button
          icon={Check}
          label={t('Mark work complete')}
          onPress={() => setIsDialogOpen(true)}
        />
      )}
      {status === 'completed' && (
        <Button
          variant="tertiary"
          icon={Undo}
          label={t('Reopen job')}
          isPending={reopening.isPending}
          onPress={reopening.runAction}
        />
      )}
      {isDialogOpen && <MarkCompleteDialog jobId={id} onClose={() => setIsDialogOpen(false)} />}
    </Card>
  );
}
