import type { ReactNode } from 'react';
import { useJobRecord } from '../../common/job/JobRecordContext';
import { formatSentAmount } from '../../domain/changeOrder/approvalText';
import { isNoteRemovedByEdit } from '../../domain/changeOrder/changeOrderTransitions';
import { findLastSentVersion } from '../../domain/changeOrder/sentContent';
import { useLocale, useTranslator } from '../../ui/LocaleContext';
import { Notice } from '../../ui/Notice';
import type { ChangeOrderProps } from './withChangeOrder';
/** Says what an edit means for a change order that has been sent or approved. */
export function EditNotice({ changeOrder }: ChangeOrderProps): ReactNode {
  const t = useTranslator();
  const locale = useLocale();
  const sentContent = findLastSentVersion(useJobRecord(), changeOrder.id)?.content;
  return (
    <>
      {sentContent && (
        <Notice
          tone="warning"
          message={t(
            'The client has the earlier price, {amount}. Their yes or signed page covers that, until you send this again.',
            { amount: formatSentAmount(sentContent, locale) },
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
