import type { ReactNode } from 'react';

import { AUTHORIZED_TOTAL_LABEL } from '../../../documents/parts/totals';
import { listCompletePairs } from '../../../domain/certificateChoices';
import { sumAuthorizedMinor } from '../../../domain/changeOrderCosts';
import { formatCount } from '../../../domain/countText';
import { DetailList } from '../../../ui/DetailList';
import { Section } from '../../../ui/Section';
import { useAmountFormatter } from '../../changeOrders/useAmountFormatter';
import { useJobRecord } from '../../jobs/JobRecordContext';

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
