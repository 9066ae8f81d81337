import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useAmountFormatter } from '../../common/job/useAmountFormatter';
import { Text } from '../../ui/Text';
import type { TextVariant } from '../../ui/theme';
import type { ChangeOrderProps } from './withChangeOrder';

/** The total of a change order, struck out once it is declined or voided. */
export function ChangeOrderAmount({
  changeOrder,
  variant,
}: ChangeOrderProps & { variant: TextVariant }): ReactNode {
  const formatAmount = useAmountFormatter();
  return (
    <Text variant={variant} style={changeOrder.cancellation && styles.struckOut}>
      {formatAmount(changeOrder.totalMinor)}
    </Text>
  );
}

const styles = StyleSheet.create({ struckOut: { textDecorationLine: 'line-through' } });
