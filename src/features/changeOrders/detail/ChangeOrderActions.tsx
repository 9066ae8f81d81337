import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Paperclip from 'lucide-react-native/icons/paperclip';
import PenLine from 'lucide-react-native/icons/pen-line';
import Send from 'lucide-react-native/icons/send';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';

import { useJobRecord } from '../../../common/job/JobRecordContext';
import {
  getApprovalNoteUrl,
  getChangeOrderUrl,
  getCountersignUrl,
  getPaperSignatureUrl,
  getSendUrl,
} from '../../../common/navigation/changeOrderUrls';
import { isNoteOutdated } from '../../../domain/changeOrder/approvalNotes';
import { findLastSentVersion } from '../../../domain/changeOrder/sentContent';
import { useTranslator } from '../../../ui/LocaleContext';
import { NavigationRow } from '../../../ui/NavigationRow';
import { Section } from '../../../ui/Section';
import type { ChangeOrderProps } from '../withChangeOrder';

function PendingActions({ changeOrder }: ChangeOrderProps): ReactNode {
  const t = useTranslator();
  const record = useJobRecord();
  const { job } = record;
  const { id, approvalNote } = changeOrder;
  const hasCurrentNote = approvalNote !== null && !isNoteOutdated(record, changeOrder);
  return (
    <>
      <NavigationRow
        icon={Send}
        label={t('Send for approval')}
        detail={t('A PDF, by text or e-mail')}
        onPress={() => router.navigate(getSendUrl(job.id, [id]))}
      />
      {findLastSentVersion(record, id) && (
        <NavigationRow
          icon={Paperclip}
          label={t('Signed on paper')}
          detail={t('Attach the page that the client returned')}
          onPress={() => router.navigate(getPaperSignatureUrl(job.id, id))}
        />
      )}
      <NavigationRow
        icon={MessageSquareText}
        label={hasCurrentNote ? t('Edit the approval note') : t('Note an approval')}
        detail={t('The client agreed without signing')}
        onPress={() => router.navigate(getApprovalNoteUrl(job.id, [id]))}
      />
      <NavigationRow
        icon={X}
        label={t('Decline')}
        detail={t('The client said no')}
        onPress={() => router.navigate(getChangeOrderUrl(job.id, id, 'decline'))}
      />
    </>
  );
}

/** The less frequent actions. A declined or voided change order has none. */
export function ChangeOrderActions({ changeOrder }: ChangeOrderProps): ReactNode {
  const t = useTranslator();
  const { job } = useJobRecord();
  const { id, status, signatureId, contractorSignatureId, cancellation } = changeOrder;
  if (cancellation) return null;

  return (
    <Section title={t('Actions')}>
      {status === 'pending' && <PendingActions changeOrder={changeOrder} />}
      {signatureId !== null && contractorSignatureId === null && (
        <NavigationRow
          icon={PenLine}
          label={t('Countersign')}
          detail={t('Add your own signature')}
          onPress={() => router.navigate(getCountersignUrl(job.id, signatureId))}
        />
      )}
      <NavigationRow
        icon={Ban}
        label={t('Void')}
        detail={t('Cancel it, and keep it on record')}
        color="danger"
        onPress={() => router.navigate(getChangeOrderUrl(job.id, id, 'void'))}
      />
    </Section>
  );
}
