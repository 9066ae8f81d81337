import type { ReactNode } from 'react';

import { useJobRecord } from '../../../common/job/JobRecordContext';
import { useAmountFormatter } from '../../../common/job/useAmountFormatter';
import { AUTHORIZED_TOTAL_LABEL } from '../../../documents/parts/totals';
import { listCompletePairs } from '../../../domain/certificate/certificatePhotos';
import { sumAuthorizedMinor } from '../../../domain/changeOrder/changeOrderCosts';
import { formatCount } from '../../../domain/text/countText';
import { DetailList } from '../../../ui/DetailList';
import { Section } from '../../../ui/Section';

/** What the job's first certificate will be made from. */
export function CertificateOutline(): ReactNode {
  const record = useJobRecord();
  const formatAmount = useAmountFormatter();

  return (
    <Section title="Ready for the certificate">
      <DetailList
        details={[
          {
            label: 'Before and After',
            value: formatCount(listCompletePairs(record).length, 'pair'),
          },
          {
            label: AUTHORIZED_TOTAL_LABEL,
            value: formatAmount(sumAuthorizedMinor(record.changeOrders)),
          },
          { label: 'To sign', value: 'You and the client' },
        ]}
      />
    </Section>
  );
}
