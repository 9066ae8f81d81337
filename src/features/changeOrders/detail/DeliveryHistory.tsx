import type { ReactNode } from 'react';
import { useJobRecord } from '../../../common/job/JobRecordContext';
import { NotSentButton } from '../../../common/sharing/NotSentButton';
import { formatDelivery } from '../../../domain/approval/deliveryText';
import { formatSentAmount } from '../../../domain/changeOrder/approvalText';
import { groupSentVersions, type SentVersion } from '../../../domain/changeOrder/sentContent';
import { useLocale, useTranslator } from '../../../ui/LocaleContext';
import { Section } from '../../../ui/Section';
import { Column } from '../../../ui/Stacks';
import { Text } from '../../../ui/Text';
import type { ChangeOrderProps } from '../withChangeOrder';
/** Every send of a change order, newest first. */
export function DeliveryHistory({ changeOrder }: ChangeOrderProps): ReactNode {
  const t = useTranslator();
  const locale = useLocale();
  const versions = groupSentVersions(useJobRecord())[changeOrder.id];
  const lastDelivery = versions?.at(-1)?.delivery;
  if (!versions || !lastDelivery) return null;
  const isAnswered = lastDelivery.purpose === 'approval' && changeOrder.status !== 'pending';

  function formatPurpose({ delivery, content }: SentVersion): string {
    const amount = formatSentAmount(content, locale);
    if (delivery.purpose === 'approval') return t('For approval, {amount}', { amount });
    const { cancellation } = changeOrder;
    const isAfterVoid = cancellation !== null && delivery.sentAtUtc >= cancellation.cancelledAtUtc;
    return isAfterVoid
      ? t('Void notice, {amount}', { amount })
      : t('Signed copy, {amount}', { amount });
  }

  return (
    <Section title={t('Sent to the client')} gap="sm">
      {versions.toReversed().map((version) => (
        <Column key={version.delivery.id} gap="xs">
          <Column accessible>
            <Text variant="bodyStrong">{formatPurpose(version)}</Text>
            <Text variant="caption" color="textSecondary">
              {formatDelivery(version.delivery, locale)}
            </Text>
            {!version.delivery.isConfirmed && (
              <Text variant="caption" color="textSecondary">
                {t('The phone did not report whether it went out.')}
              </Text>
            )}
          </Column>
          {version.delivery === lastDelivery && !isAnswered && (
            <NotSentButton deliveryIds={[lastDelivery.id]} />
          )}
        </Column>
      ))}
    </Section>
  );
}
