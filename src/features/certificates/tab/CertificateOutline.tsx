import type { ReactNode } from 'react';
import { listTotalDetails } from '../../../common/certificate/totalDetails';
import { useJobRecord } from '../../../common/job/JobRecordContext';
import { listCompletePairs } from '../../../domain/certificate/certificatePhotos';
import { listPriceTotals } from '../../../domain/certificate/certificateTotals';
import { sumAuthorizedMinor } from '../../../domain/changeOrder/changeOrderCosts';
import { DetailList } from '../../../ui/DetailList';
import { useLocale, useTranslator } from '../../../ui/LocaleContext';
import { Section } from '../../../ui/Section';

/** What the job's first certificate will be made from. */
export function CertificateOutline(): ReactNode {
  const t = useTranslator();
  const locale = useLocale();
  const record = useJobRecord();
  const { job, changeOrders } = record;
  const totals = listPriceTotals({ job, totalMinor: sumAuthorizedMinor(changeOrders) });
  const count = listCompletePairs(record).length;

  return (
    <Section title={t('Ready for the certificate')}>
      <DetailList
        details={[
          {
            label: t('Before and After'),
            value: t('{count, plural, one {# pair} other {# pairs}}', { count }),
          },
          ...listTotalDetails(totals, job.currency, locale),
          { label: t('To sign'), value: t('You and the client') },
        ]}
      />
    </Section>
  );
}
