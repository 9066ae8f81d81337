import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';

import type { ChangeOrderSummaryContent } from '../../../domain/changeOrder/changeOrderContent';
import { TRADE_LABELS } from '../../../domain/profile/trade';
import { useTranslator } from '../../../ui/LocaleContext';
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
  const t = useTranslator();
  const { business, job } = summary;
  return (
    <>
      <Party
        name={business.businessName}
        details={[
          t(TRADE_LABELS[business.trade]),
          business.address,
          business.phone,
          business.email,
          business.licenseNumber && t('License {number}', { number: business.licenseNumber }),
        ]}
      />
      <Party
        name={t('For {name}', { name: job.clientName })}
        details={[
          job.title,
          job.trade === business.trade ? '' : t(TRADE_LABELS[job.trade]),
          job.siteLabel,
          job.address,
          job.reference && t('Ref. {reference}', { reference: job.reference }),
          t('Prices in {currency}', { currency: job.currency }),
        ]}
      />
    </>
  );
}
