import { compact } from 'es-toolkit';
import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';

import { useJobRecord } from '../../common/job/JobRecordContext';
import { useAmountFormatter } from '../../common/job/useAmountFormatter';
import type { Payment } from '../../domain/payment/payment';
import { formatDate } from '../../domain/time';
import { TouchableCard } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { useLocale, useTranslator } from '../../ui/LocaleContext';
import { Column, Row } from '../../ui/Stacks';
import { Text } from '../../ui/Text';

interface PaymentRowProps {
  payment: Payment;
  onRemove: () => void;
}

export function PaymentRow({ payment, onRemove }: PaymentRowProps): ReactNode {
  const t = useTranslator();
  const locale = useLocale();
  const { job } = useJobRecord();
  const formatAmount = useAmountFormatter();
  const amount = formatAmount(payment.amountMinor);
  const date = formatDate(payment.paidOn, locale);

  function openForm(): void {
    router.navigate({
      pathname: '/jobs/[jobId]/payments/[paymentId]',
      params: { jobId: job.id, paymentId: payment.id },
    });
  }

  return (
    <Row gap="xs">
      <Column isFlexible>
        <TouchableCard
          accessibilityLabel={compact([amount, date, payment.note]).join(', ')}
          onPress={openForm}
        >
          <Row>
            <Column isFlexible>
              <Text variant="heading">{amount}</Text>
              <Text variant="caption" color="textSecondary">
                {compact([date, payment.note]).join(' · ')}
              </Text>
            </Column>
            <Icon icon={Pencil} size="iconSmall" />
          </Row>
        </TouchableCard>
      </Column>
      <IconButton
        icon={Trash}
        accessibilityLabel={t('Remove the payment of {amount} on {date}', { amount, date })}
        onPress={onRemove}
      />
    </Row>
  );
}
