import type { ReactNode } from 'react';

import { AmountTable } from '../../../common/job/AmountTable';
import { useJobRecord } from '../../../common/job/JobRecordContext';
import { SignatureImage } from '../../../common/signaturePad/SignatureImage';
import { formatChangeOrderNumbers } from '../../../documents/referenceText';
import { buildChangeOrderContent } from '../../../domain/changeOrder/changeOrderReview';
import { listSummaryRows } from '../../../domain/changeOrder/changeOrderText';
import {
  getSignedChangeOrder,
  type SignedChangeOrder,
} from '../../../domain/changeOrder/signedChangeOrder';
import { formatShortHash } from '../../../domain/seal';
import type { Signature } from '../../../domain/signature/signature';
import { useAppSelector } from '../../../store/hooks';
import { selectKeyFingerprint } from '../../../store/sessionSlice';
import { DetailList } from '../../../ui/DetailList';
import { useLocale } from '../../../ui/LocaleContext';
import { Section } from '../../../ui/Section';
import { Text } from '../../../ui/Text';
import type { ChangeOrderProps } from '../withChangeOrder';
import { ChangeOrderTermsView } from './ChangeOrderTermsView';

function SignedTotals({ summary }: Pick<SignedChangeOrder, 'summary'>): ReactNode {
  const locale = useLocale();
  const numbers = summary.changeOrderNumbers;
  return (
    <Section title="Totals at signing" gap="sm">
      {numbers.length > 1 && (
        <Text variant="caption" color="textSecondary">
          One signature covers {formatChangeOrderNumbers(numbers)}.
        </Text>
      )}
      <AmountTable rows={listSummaryRows(summary, locale)} />
    </Section>
  );
}

interface SignatureSectionProps {
  title: string;
  signature: Signature;
}

function SignatureSection({ title, signature }: SignatureSectionProps): ReactNode {
  const sealText = formatShortHash(signature.seal.sealHash);
  return (
    <Section title={title} gap="sm">
      <SignatureImage signature={signature.payload} />
      <Text variant="caption" color="textSecondary">
        {signature.payload.consentText}
      </Text>
      <DetailList details={[{ label: 'Seal', value: sealText, isCode: true }]} />
    </Section>
  );
}

/** The current terms of an unsigned change order, or exactly what the client signed. */
export function ChangeOrderDetails({ changeOrder }: ChangeOrderProps): ReactNode {
  const record = useJobRecord();
  const keyFingerprint = useAppSelector(selectKeyFingerprint);
  if (changeOrder.signatureId === null) {
    return (
      <ChangeOrderTermsView
        content={buildChangeOrderContent(record, changeOrder, keyFingerprint)}
      />
    );
  }

  const signed = getSignedChangeOrder(record, changeOrder);
  return (
    <>
      <ChangeOrderTermsView content={signed.content} />
      <SignedTotals summary={signed.summary} />
      <SignatureSection title="Client signature" signature={signed.clientSignature} />
      {signed.contractorSignature && (
        <SignatureSection title="Contractor signature" signature={signed.contractorSignature} />
      )}
    </>
  );
}
