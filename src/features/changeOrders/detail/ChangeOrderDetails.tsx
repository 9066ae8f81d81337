import type { ReactNode } from 'react';
import { AmountTable } from '../../../common/job/AmountTable';
import { useJobRecord } from '../../../common/job/JobRecordContext';
import { useAmountFormatter } from '../../../common/job/useAmountFormatter';
import { getNumberValues } from '../../../documents/changeOrderWording';
import { getReviewLocale } from '../../../domain/changeOrder/changeOrderContent';
import { buildChangeOrderContent } from '../../../domain/changeOrder/changeOrderReview';
import { listSummaryRows } from '../../../domain/changeOrder/changeOrderText';
import {
  getSignedChangeOrder,
  listExtraSignatures,
  type SignedChangeOrder,
} from '../../../domain/changeOrder/signedChangeOrder';
import { formatShortHash } from '../../../domain/seal';
import type { Signature } from '../../../domain/signature/signature';
import { useAppSelector } from '../../../store/hooks';
import { selectKeyFingerprint } from '../../../store/sessionSlice';
import { DetailList } from '../../../ui/DetailList';
import { LocaleContext, useLocale, useTranslator } from '../../../ui/LocaleContext';
import { Notice } from '../../../ui/Notice';
import { Section } from '../../../ui/Section';
import { Text } from '../../../ui/Text';
import { SignatureView } from '../SignatureView';
import type { ChangeOrderProps } from '../withChangeOrder';
import { ChangeOrderTermsView } from './ChangeOrderTermsView';
function SignedTotals({ summary }: Pick<SignedChangeOrder, 'summary'>): ReactNode {
  const t = useTranslator();
  const locale = useLocale();
  const numbers = summary.changeOrderNumbers;
  return (
    <Section title={t('Totals at signing')} gap="sm">
      {numbers.length > 1 && (
        <Text variant="caption" color="textSecondary">
          {t('One signature covers change orders {numbers}.', getNumberValues(numbers))}
        </Text>
      )}
      <AmountTable rows={listSummaryRows(summary, locale)} />
    </Section>
  );
}

interface SignatureSectionProps {
  title: string;
  signature: Signature;
  children?: ReactNode;
}

function SignatureSection({ title, signature, children }: SignatureSectionProps): ReactNode {
  const t = useTranslator();
  const sealText = formatShortHash(signature.seal.sealHash);
  return (
    <Section title={title} gap="sm">
      {children}
      <SignatureView signature={signature} />
      <Text variant="caption" color="textSecondary">
        {signature.payload.consentText}
      </Text>
      <DetailList details={[{ label: t('Seal'), value: sealText, isCode: true }]} />
    </Section>
  );
}

function SignedDetails({ changeOrder }: ChangeOrderProps): ReactNode {
  const t = useTranslator();
  const record = useJobRecord();
  const formatAmount = useAmountFormatter();
  const { content, summary, clientSignature, contractorSignature } = getSignedChangeOrder(
    record,
    changeOrder,
  );
  return (
    <>
      <LocaleContext value={getReviewLocale(summary, useLocale())}>
        <ChangeOrderTermsView content={content} />
        <SignedTotals summary={summary} />
      </LocaleContext>
      <SignatureSection title={t('Client signature')} signature={clientSignature} />
      {contractorSignature && (
        <SignatureSection title={t('Contractor signature')} signature={contractorSignature} />
      )}
      {listExtraSignatures(record, changeOrder).map(({ signature, totalMinor }) => (
        <SignatureSection key={signature.id} title={t('Signed twice')} signature={signature}>
          <Notice
            tone="warning"
            message={t(
              'The client also signed this change order separately, at {amount}. It counts once, at the price above.',
              { amount: formatAmount(totalMinor) },
            )}
          />
        </SignatureSection>
      ))}
    </>
  );
}

/** The current terms of an unsigned change order, or exactly what the client signed. */
export function ChangeOrderDetails({ changeOrder }: ChangeOrderProps): ReactNode {
  const record = useJobRecord();
  const keyFingerprint = useAppSelector(selectKeyFingerprint);
  if (changeOrder.signatureId !== null) return <SignedDetails changeOrder={changeOrder} />;
  return (
    <ChangeOrderTermsView content={buildChangeOrderContent(record, changeOrder, keyFingerprint)} />
  );
}
