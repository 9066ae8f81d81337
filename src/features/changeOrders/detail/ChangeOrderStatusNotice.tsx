import type { ReactNode } from 'react';

import { useLocale } from '../../../common/locale/localeHooks';
import {
  APPROVAL_METHOD_LABELS,
  type ApprovalNote,
  CHANGE_ORDER_STATUS_LABELS,
} from '../../../domain/changeOrder/changeOrder';
import { formatDate, formatLocalTime } from '../../../domain/time';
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

/** The amount and status of a change order, with its closure and approval note. */
export function ChangeOrderStatusNotice({ changeOrder }: ChangeOrderProps): ReactNode {
  const locale = useLocale();
  const { status, closure, approvalNote } = changeOrder;
  return (
    <>
      <Row canWrap isJustified>
        <ChangeOrderAmount changeOrder={changeOrder} variant="display" />
        <Column>
          <ChangeOrderStatusChip status={status} />
        </Column>
      </Row>
      {closure && (
        <Notice
          tone="neutral"
          title={`${CHANGE_ORDER_STATUS_LABELS[status]} ${formatLocalTime(closure.closedAtUtc, closure.utcOffsetMinutes, locale)}`}
          message={closure.reason || 'No reason was given.'}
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
