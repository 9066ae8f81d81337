import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { AttachmentList } from '../../../common/attachment/AttachmentList';
import { useJobRecord } from '../../../common/job/JobRecordContext';
import { getSendUrl } from '../../../common/navigation/changeOrderUrls';
import {
  formatApprovalNote,
  formatCancellationTime,
  formatSentAmount,
} from '../../../domain/changeOrder/approvalText';
import { filterByIds } from '../../../domain/changeOrder/changeOrder';
import { findLastSentVersion, isEditedSince } from '../../../domain/changeOrder/sentContent';
import { Button } from '../../../ui/Button';
import { useLocale, useTranslator } from '../../../ui/LocaleContext';
import { Notice } from '../../../ui/Notice';
import { Row } from '../../../ui/Stacks';
import { ChangeOrderAmount } from '../ChangeOrderAmount';
import { ChangeOrderChips } from '../ChangeOrderChips';
import { listChangeOrderTags } from '../changeOrderTags';
import type { ChangeOrderProps } from '../withChangeOrder';
import { RemoveNoteButton } from './RemoveNoteButton';
function ApprovalNotice({ changeOrder }: ChangeOrderProps): ReactNode {
  const t = useTranslator();
  const record = useJobRecord();
  const noteText = formatApprovalNote(record, changeOrder, useLocale());
  if (noteText === null) return null;
  return (
    <Notice tone="info" title={t('Approval noted')} message={noteText}>
      <AttachmentList
        attachments={filterByIds(record.attachments, changeOrder.approvalNote?.attachmentIds ?? [])}
      />
      {changeOrder.status === 'pending' && <RemoveNoteButton changeOrder={changeOrder} />}
    </Notice>
  );
}

function EditedSinceSentNotice({ changeOrder }: ChangeOrderProps): ReactNode {
  const t = useTranslator();
  const record = useJobRecord();
  const locale = useLocale();
  const sentContent = findLastSentVersion(record, changeOrder.id)?.content;
  if (!sentContent || !isEditedSince(changeOrder, sentContent)) return null;
  const sentMinor = sentContent.costs.totalMinor;
  return (
    <Notice
      tone="warning"
      title={
        sentMinor === changeOrder.totalMinor
          ? t('The client has an earlier version')
          : t('The client has the earlier price')
      }
      message={t('You sent this at {amount} and edited it afterward.', {
        amount: formatSentAmount(sentContent, locale),
      })}
    >
      <Button
        label={t('Send it again')}
        onPress={() => router.navigate(getSendUrl(record.job.id, [changeOrder.id]))}
      />
    </Notice>
  );
}

/** The amount and status of a change order, with whatever qualifies that status. */
export function ChangeOrderStatusNotice({ changeOrder }: ChangeOrderProps): ReactNode {
  const t = useTranslator();
  const locale = useLocale();
  const tags = listChangeOrderTags(useJobRecord(), changeOrder, locale);
  const { status, cancellation } = changeOrder;
  return (
    <>
      <Row canWrap isJustified>
        <ChangeOrderAmount changeOrder={changeOrder} variant="display" />
        <ChangeOrderChips status={status} tags={tags} />
      </Row>
      {cancellation && (
        <Notice
          tone="neutral"
          title={formatCancellationTime(status, cancellation, locale)}
          message={cancellation.reason || t('No reason was given.')}
        />
      )}
      {status === 'pending' && <EditedSinceSentNotice changeOrder={changeOrder} />}
      <ApprovalNotice changeOrder={changeOrder} />
    </>
  );
}
