import { uniqBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useJobRecord } from '../../../common/job/JobRecordContext';
import { formatDelivery } from '../../../domain/approval/deliveryText';
import type { ApprovalScope } from '../../../domain/changeOrder/approvalNotes';
import { formatSentAmount } from '../../../domain/changeOrder/approvalText';
import { groupSentVersions } from '../../../domain/changeOrder/sentContent';
import { Field } from '../../../ui/Field';
import { useLocale, useTranslator } from '../../../ui/LocaleContext';
import { SelectionRow } from '../../../ui/SelectionRow';

interface SentVersionFieldProps {
  scope: ApprovalScope;
  onChange: (contentHash: string) => void;
}

/** Chooses the version that a yes covers. It renders nothing unless several were sent. */
export function SentVersionField({ scope, onChange }: SentVersionFieldProps): ReactNode {
  const t = useTranslator();
  const locale = useLocale();
  const { id, number } = scope.changeOrder;
  const versions = uniqBy(
    groupSentVersions(useJobRecord())[id] ?? [],
    ({ contentHash }) => contentHash,
  );
  if (versions.length < 2) return null;
  return (
    <Field label={t('Which version of change order {number} got the yes', { number })}>
      {versions.toReversed().map(({ contentHash, content, delivery }) => (
        <SelectionRow
          key={contentHash}
          role="radio"
          label={formatSentAmount(content, locale)}
          detail={formatDelivery(delivery, locale)}
          isSelected={contentHash === scope.contentHash}
          onPress={() => onChange(contentHash)}
        />
      ))}
    </Field>
  );
}
