import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';

import type { ChangeOrderSummaryContent } from '../../../domain/changeOrder/changeOrderContent';
import { TRADE_LABELS } from '../../../domain/profile/trade';
import { Column } from '../../../ui/Stacks';
import { Text } from '../../../ui/Text';

/** Empty `details` are left out. */
function Party({ name, details }: { name: string; details: string[] }): ReactNode {
  return (
    <Column accessible>
      <Text variant="title">{name}</Text>
      <Text color="textSecondary">{compact(details).join(' · ')}</Text>
    </Column>
  );
}

export function ReviewParties({ summary }: { summary: ChangeOrderSummaryContent }): ReactNode {
  const { business, job } = summary;
  return (
    <>
      <Party
        name={business.businessName}
        details={[
          TRADE_LABELS[business.trade],
          business.address,
          business.phone,
          business.email,
          business.licenseNumber && `License ${business.licenseNumber}`,
        ]}
      />
      <Party
        name={`For ${job.clientName}`}
        details={[
          job.title,
          job.trade === business.trade ? '' : TRADE_LABELS[job.trade],
          job.siteLabel,
          job.address,
          job.reference && `Ref. ${job.reference}`,
          `Prices in ${job.currency}`,
        ]}
      />
    </>
  );
}
