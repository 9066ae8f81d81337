import type { ReactNode } from 'react';

import {
  APPROVAL_METHOD_LABELS,
  type ApprovalNote,
  CHANGE_ORDER_STATUS_LABELS,
} from '../../../domain/changeOrder/changeOrder';
import { formatDate, formatLocalTime } from '../../../domain/time';
import { useLocale } from '../../../ui/LocaleContext';
import { Notice } from '../../../ui/Notice';
import { Column, Row } from '../../../ui/Stacks';
import { ChangeOrderAmount } from '../ChangeOrderAmount';
import { ChangeOrderStatusChip } from '../ChangeOrderStatusChip';
import type { ChangeOrderProps } from '../withChangeOrder';
import { RemoveNoteButton } from './RemoveNoteButton';

function formatApproval(
  { approverName, method, approvedOn }: ApprovalNote,
  locale: string,
): string {
  const methodText = APPROVAL_METHOD_LABELS[method].toLowerCase();
  return `${approverName} approved by ${methodText} on ${formatDate(approvedOn, locale)}.`;
}

/** The amount and status of a change order, with its cancellation and approval note. */
export function ChangeOrderStatusNotice({ changeOrder }: ChangeOrderProps): ReactNode {
  const locale = useLocale();
  const { status, cancellation, approvalNote } = changeOrder;
  return (
    <>
      <Row canWrap isJustified>
        <ChangeOrderAmount changeOrder={changeOrder} variant="display" />
        <Column>
          <ChangeOrderStatusChip status={status} />
        </Column>
      </Row>
      {cancellation && (
        <Notice
          tone="neutral"
          title={`${CHANGE_ORDER_STATUS_LABELS[status]} ${formatLocalTime(cancellation.cancelledAtUtc, cancellation.utcOffsetMinutes, locale)}`}
          message={cancellation.reason || 'No reason was given.'}
        />
      )}
      {approvalNote && (
        <Notice
          tone="info"
          title="Approval noted"
          message={`${formatApproval(approvalNote, locale)} This note is not a signature.`}
        >
          {status === 'pending' && <RemoveNoteButton changeOrder={changeOrder} />}
        </Notice>
      )}
    </>
  );
}
