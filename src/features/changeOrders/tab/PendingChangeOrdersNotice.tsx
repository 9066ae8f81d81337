import { compact } from 'es-toolkit';
import { router } from 'expo-router';
import PenLine from 'lucide-react-native/icons/pen-line';
import type { ReactNode } from 'react';
import { useJobRecord } from '../../../common/job/JobRecordContext';
import { useAmountFormatter } from '../../../common/job/useAmountFormatter';
import { getPaperSignatureUrl } from '../../../common/navigation/changeOrderUrls';
import { calculatePendingTotals } from '../../../domain/changeOrder/approvalNotes';
import { formatApprovedTotal } from '../../../domain/changeOrder/approvalText';
import { listSignableReviews } from '../../../domain/changeOrder/sentContent';
import { Button } from '../../../ui/Button';
import { useLocale, useTranslator } from '../../../ui/LocaleContext';
import { Notice } from '../../../ui/Notice';
import { Column, Row } from '../../../ui/Stacks';
import {
  NOTE_APPROVAL_ACTION,
  SEND_PENDING_ACTION,
  SIGN_ACTION,
  startBatchAction,
} from './batchActions';

/** The pending total, and every way to get or record the client's answer. */
export function PendingChangeOrdersNotice(): ReactNode {
  const t = useTranslator();
  const locale = useLocale();
  const record = useJobRecord();
  const formatAmount = useAmountFormatter();
  const { pendingCount, pendingMinor } = calculatePendingTotals(record.changeOrders);
  if (pendingCount === 0) return null;
  const hasSentReview = listSignableReviews(record).length > 0;

  return (
    <Notice
      tone="warning"
      title={t('{count, plural, other {# pending}}: {amount}', {
        count: pendingCount,
        amount: formatAmount(pendingMinor),
      })}
      message={compact([
        formatApprovedTotal(record, locale),
        t('Not in the total until signed.'),
      ]).join('\n')}
    >
      <Column gap="sm">
        <Row canWrap>
          <Button
            label={t('Send for approval')}
            canGrow
            onPress={() => startBatchAction(record, SEND_PENDING_ACTION)}
          />
          <Button
            icon={PenLine}
            label={t('Sign')}
            canGrow
            onPress={() => startBatchAction(record, SIGN_ACTION)}
          />
        </Row>
        {(hasSentReview || pendingCount > 1) && (
          <Row canWrap>
            {hasSentReview && (
              <Button
                label={t('Signed on paper')}
                canGrow
                onPress={() => router.navigate(getPaperSignatureUrl(record.job.id))}
              />
            )}
            <Button
              label={t('Note a yes')}
              canGrow
              onPress={() => startBatchAction(record, NOTE_APPROVAL_ACTION)}
            />
          </Row>
        )}
      </Column>
    </Notice>
  );
}
