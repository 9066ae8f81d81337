import type { ReactNode } from 'react';
import { JobChangedNotice } from '../../../common/certificate/CertificateNotices';
import { useJobRecord } from '../../../common/job/JobRecordContext';
import { findLastDelivery } from '../../../domain/approval/delivery';
import { formatCertificateTitle } from '../../../domain/certificate/certificateText';
import { getHeadlineTotal } from '../../../domain/certificate/certificateTotals';
import type { SigningCopy } from '../../../domain/certificate/signingCopies';
import { formatTotalRow } from '../../../domain/pdf/documentSummary';
import { formatSigningTime } from '../../../domain/signature/signatureText';
import { formatLocalTime } from '../../../domain/time';
import { DetailList } from '../../../ui/DetailList';
import { useLocale, useTranslator } from '../../../ui/LocaleContext';

/** What tells one copy from another, when it was sent, and whether the job still agrees with it. */
export function SigningCopySummary({ signingCopy }: { signingCopy: SigningCopy }): ReactNode {
  const t = useTranslator();
  const locale = useLocale();
  const record = useJobRecord();
  const { contentHash, content, contractorSignature } = signingCopy;
  const total = formatTotalRow(getHeadlineTotal(content), content.job.currency, locale);
  const delivery = findLastDelivery(record, contentHash);

  return (
    <>
      <DetailList
        details={[
          { label: t('Document'), value: formatCertificateTitle(content, locale) },
          { label: total.label, value: total.amount },
          { label: t('You signed'), value: formatSigningTime(contractorSignature.payload, locale) },
          {
            label: t('Sent'),
            value: delivery
              ? formatLocalTime(delivery.sentAtUtc, delivery.utcOffsetMinutes, locale)
              : t('Not yet'),
          },
        ]}
      />
      <JobChangedNotice title={t('This copy is out of date')} record={record} content={content} />
    </>
  );
}
