import type { ReactNode } from 'react';
import type { Certificate } from '../../domain/certificate/certificate';
import { sumAuthorizedMinor } from '../../domain/changeOrder/changeOrderCosts';
import type { JobRecord } from '../../domain/job/jobRecord';
import { formatMoney } from '../../domain/money/money';
import type { PdfSealPayload } from '../../domain/pdf/pdfSealPayload';
import { formatFingerprintLines } from '../../domain/seal';
import { DetailList } from '../../ui/DetailList';
import { useLocale, useTranslator } from '../../ui/LocaleContext';
import { Notice } from '../../ui/Notice';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { VerdictBanner } from './VerdictBanner';
import type {
  ForeignVerification,
  MatchedVerification,
  SourceKind,
  Verification,
} from './Verification';
import { listClaimDetails, listSealDetails, listSummaryDetails } from './verificationDetails';

function OriginalSection({ original }: { original: Certificate }): ReactNode {
  const t = useTranslator();
  const locale = useLocale();

  return (
    <Section title={t('The record on this phone says')}>
      <DetailList
        details={[...listSummaryDetails(original, locale), ...listSealDetails(original, locale)]}
      />
    </Section>
  );
}

function ChangedTotalNotice({
  pdf,
  record,
}: {
  pdf: PdfSealPayload;
  record: JobRecord;
}): ReactNode {
  const t = useTranslator();
  const locale = useLocale();
  const amount = formatMoney(sumAuthorizedMinor(record.changeOrders), record.job.currency, locale);
  const cause =
    pdf.kind === 'changeOrder'
      ? t('A change order in this PDF was voided, declined or given a new price.')
      : t('A change order was signed or voided.');
  return (
    <Notice
      tone="warning"
      title={t('Changed since issue')}
      message={`${cause} ${t('Authorized changes now total {amount}.', { amount })}`}
    />
  );
}

function KeyConfirmationSection({
  verification,
}: {
  verification: ForeignVerification;
}): ReactNode {
  const t = useTranslator();
  const { keyFingerprint } = 'pdf' in verification ? verification.pdf : verification.qr;

  return (
    <Section title={t('Confirm the key')} gap="md">
      <Text>
        {t(
          'Ask the contractor to show or read you the key fingerprint in Settings on their phone. It should be this one.',
        )}
      </Text>
      <DetailList
        details={[
          {
            label: t('Key fingerprint'),
            value: formatFingerprintLines(keyFingerprint),
            isCode: true,
          },
        ]}
      />
      {verification.ownKeyFingerprint !== null && (
        <Text color="textSecondary">{t('This phone has a different key.')}</Text>
      )}
      <Text color="textSecondary">
        {t("Only the contractor's phone can tell if the job has changed since.")}
      </Text>
      {verification.hasUnreadableJobs && (
        <Notice
          tone="warning"
          message={t(
            'Some jobs on this phone could not be read. If you restored this job from another phone, it may be one of them.',
          )}
        />
      )}
    </Section>
  );
}

interface UnmatchedResultProps {
  verification: Exclude<Verification, MatchedVerification>;
  sourceKind: SourceKind;
}

/** The values of an altered source are never shown, because they could be taken for sealed ones. */
export function UnmatchedResult({ verification, sourceKind }: UnmatchedResultProps): ReactNode {
  const t = useTranslator();
  const locale = useLocale();

  return (
    <>
      <VerdictBanner verification={verification} sourceKind={sourceKind} />
      {verification.status === 'ownPdf' && verification.changedRecord && (
        <ChangedTotalNotice pdf={verification.pdf} record={verification.changedRecord} />
      )}
      {('qr' in verification || 'pdf' in verification) && (
        <Section title={t('What was sealed')}>
          <DetailList details={listClaimDetails(verification, locale)} />
        </Section>
      )}
      {verification.status === 'foreign' && <KeyConfirmationSection verification={verification} />}
      {verification.status === 'altered' && verification.original && (
        <OriginalSection original={verification.original} />
      )}
    </>
  );
}
