import type { ReactNode } from 'react';
import { JobChangedNotice } from '../../../common/certificate/CertificateNotices';
import { listTotalDetails } from '../../../common/certificate/totalDetails';
import { useJobRecord } from '../../../common/job/JobRecordContext';
import { findLastDelivery } from '../../../domain/approval/delivery';
import { formatCertificateTitle } from '../../../domain/certificate/certificateText';
import { getHeadlineTotal, hasAmounts } from '../../../domain/certificate/certificateTotals';
import type { SigningCopy } from '../../../domain/certificate/signingCopies';
import { formatSigningTime } from '../../../domain/signature/signatureText';
import { formatDate, formatLocalTime } from '../../../domain/time';
import { DetailList } from '../../../ui/DetailList';
import { useLocale, useTranslator } from '../../../ui/LocaleContext';
import { Notice } from '../../../ui/Notice';

/** What tells one copy from another, when it was sent, and whether the job still agrees with it. */
export function SigningCopySummary({ signingCopy }: { signingCopy: SigningCopy }): ReactNode {
  const t = useTranslator();
  const locale = useLocale();
  const record = useJobRecord();
  const { contentHash, content, contractorSignature } = signingCopy;
  const totals = hasAmounts(content) ? [getHeadlineTotal(content)] : [];
  const jobCompletedOn = record.job.completedOn;
  const delivery = findLastDelivery(record, contentHash);

  return (
    <>
      <DetailList
        details={[
          { label: t('Document'), value: formatCertificateTitle(content, locale) },
          ...listTotalDetails(totals, content.job.currency, locale),
          { label: t('Completed'), value: formatDate(content.completedOn, locale) },
          { label: t('You signed'), value: formatSigningTime(contractorSignature.payload, locale) },
          {
            label: t('Sent'),
            value: delivery
              ? formatLocalTime(delivery.sentAtUtc, delivery.utcOffsetMinutes, locale)
              : t('Not yet'),
          },
        ]}
      />
      {jobCompletedOn !== null && jobCompletedOn !== content.completedOn && (
        <Notice
          tone="warning"
          message={t(
            'The job is marked complete on {date}. Once this copy is signed, its date counts instead.',
            {
              date: formatDate(jobCompletedOn, locale),
            },
          )}
        />
      )}
      <JobChangedNotice title={t('This copy is out of date')} record={record} content={content} />
    </>
  );
}
