import { type ReactNode, useMemo } from 'react';
import type { Certificate, CertificateContent } from '../../domain/certificate/certificate';
import {
  type CertificatePart,
  listChangedParts,
} from '../../domain/certificate/certificateChanges';
import { formatVersionLabel } from '../../domain/certificate/certificateText';
import { getHeadlineTotal } from '../../domain/certificate/certificateTotals';
import { isSuperseded, isVersionShared } from '../../domain/certificate/certificateVersions';
import { sumAuthorizedMinor } from '../../domain/changeOrder/changeOrderCosts';
import type { JobRecord } from '../../domain/job/jobRecord';
import { formatMoney } from '../../domain/money/money';
import { defineMessage, type Message } from '../../domain/text/translation';
import { useLocale, useTranslator } from '../../ui/LocaleContext';
import { Notice } from '../../ui/Notice';

const PART_CHANGES: Record<CertificatePart, Message> = {
  jobDetails: defineMessage('The job details were edited.'),
  photos: defineMessage('A photo was replaced, captioned or marked up.'),
  changeOrders: defineMessage('A change order was signed or voided.'),
  readings: defineMessage('A reading was marked as entered in error.'),
  payments: defineMessage('A payment that it shows was lowered or removed.'),
};

interface JobChangedNoticeProps {
  title: string;
  record: JobRecord;
  content: CertificateContent;
}

/** Says how the job differs from `content`. It renders nothing while they agree. */
export function JobChangedNotice({ title, record, content }: JobChangedNoticeProps): ReactNode {
  const t = useTranslator();
  const locale = useLocale();
  const changedParts = useMemo(() => listChangedParts(record, content), [record, content]);
  if (changedParts.length === 0) return null;

  const { job, changeOrders } = record;
  const { amountMinor } = getHeadlineTotal({ job, totalMinor: sumAuthorizedMinor(changeOrders) });
  const sentences = changedParts.map((part) => t(PART_CHANGES[part]));
  if (amountMinor !== getHeadlineTotal(content).amountMinor) {
    const amount = formatMoney(amountMinor, job.currency, locale);
    sentences.push(t('The total is now {amount}.', { amount }));
  }
  return <Notice tone="warning" title={title} message={sentences.join(' ')} />;
}

interface IssuedCertificateNoticesProps {
  record: JobRecord;
  certificate: Certificate;
}

/** Says what else to know about a `certificate` that no later version has replaced. */
export function IssuedCertificateNotices({
  record,
  certificate,
}: IssuedCertificateNoticesProps): ReactNode {
  const t = useTranslator();
  const locale = useLocale();
  if (isSuperseded(record, certificate)) return null;

  return (
    <>
      <JobChangedNotice
        title={t('Changed since issue')}
        record={record}
        content={certificate.payload.content}
      />
      {isVersionShared(record, certificate) && (
        <Notice
          tone="info"
          title={formatVersionLabel(record, certificate, locale)}
          message={t(
            'Two phones issued this version separately. The seal on page 1 tells them apart.',
          )}
        />
      )}
    </>
  );
}
