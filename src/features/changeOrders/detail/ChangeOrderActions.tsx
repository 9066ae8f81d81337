import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import PenLine from 'lucide-react-native/icons/pen-line';
import Send from 'lucide-react-native/icons/send';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';

import { useJobRecord } from '../../../common/job/JobRecordContext';
import {
  getCountersignUrl,
  getChangeOrderUrl,
  getSendUrl,
} from '../../../common/navigation/changeOrderUrls';
import { NavigationRow } from '../../../ui/NavigationRow';
import { Section } from '../../../ui/Section';
import type { ChangeOrderProps } from '../withChangeOrder';

function PendingActions({ changeOrder: { id, approvalNote } }: ChangeOrderProps): ReactNode {
  const { job } = useJobRecord();
  return (
    <>
      <NavigationRow
        icon={Send}
        label="Send for approval"
        detail="A PDF, by text or e-mail"
        onPress={() => router.navigate(getSendUrl(job.id, [id]))}
      />
      <NavigationRow
        icon={MessageSquareText}
        label={approvalNote ? 'Edit the approval note' : 'Note an approval'}
        detail="The client agreed without signing"
        onPress={() => router.navigate(getChangeOrderUrl(job.id, id, 'approval'))}
      />
      <NavigationRow
        icon={X}
        label="Decline"
        detail="The client said no"
        onPress={() => router.navigate(getChangeOrderUrl(job.id, id, 'decline'))}
      />
    </>
  );
}

/** The less frequent actions. A declined or voided change order has none. */
export function ChangeOrderActions({ changeOrder }: ChangeOrderProps): ReactNode {
  const { job } = useJobRecord();
  const { id, status, signatureId, contractorSignatureId, cancellation } = changeOrder;
  if (cancellation) return null;

  return (
    <Section title="Actions">
      {status === 'pending' && <PendingActions changeOrder={changeOrder} />}
      {signatureId !== null && contractorSignatureId === null && (
        <NavigationRow
          icon={PenLine}
          label="Countersign"
          detail="Add your own signature"
          onPress={() => router.navigate(getCountersignUrl(job.id, signatureId))}
        />
      )}
      <NavigationRow
        icon={Ban}
        label="Void"
        detail="Cancel it, and keep it on record"
        color="danger"
        onPress={() => router.navigate(getChangeOrderUrl(job.id, id, 'void'))}
      />
    </Section>
  );
}
