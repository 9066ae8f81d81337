import type { ReactNode } from 'react';
import { useJobRecord } from '../../common/job/JobRecordContext';
import { useAmountFormatter } from '../../common/job/useAmountFormatter';
import { isNoteRemovedByEdit } from '../../domain/changeOrder/changeOrderTransitions';
import { findLastSentVersion } from '../../domain/changeOrder/sentContent';
import { useTranslator } from '../../ui/LocaleContext';
import { Notice } from '../../ui/Notice';
import type { ChangeOrderProps } from './withChangeOrder';
/** Says what an edit means for a change order that has been sent or approved. */
export function EditNotice({ changeOrder }: ChangeOrderProps): ReactNode {
  const t = useTranslator();
  const formatAmount = useAmountFormatter();
  const sentContent = findLastSentVersion(useJobRecord(), changeOrder.id)?.content;
  return (
    <>
      {sentContent && (
        <Notice
          tone="warning"
          message={t(
            'The client has the earlier price, {amount}. Their yes or signed page covers that, until you send this again.',
            { amount: formatAmount(sentContent.costs.totalMinor) },
          )}
        />
      )}
      {isNoteRemovedByEdit(changeOrder) && (
        <Notice
          tone="warning"
          message={t('The noted approval is for these terms. Changing them removes the note.')}
        />
      )}
    </>
  );
}
