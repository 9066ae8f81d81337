import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AmountTable } from '../../../common/job/AmountTable';
import type { ChangeOrderContent } from '../../../domain/changeOrder/changeOrderContent';
import {
  buildPriceTable,
  formatPaymentEffect,
  formatScheduleEffect,
} from '../../../domain/changeOrder/changeOrderText';
import { Icon } from '../../../ui/Icon';
import { useLocale } from '../../../ui/LocaleContext';
import { Column, Row } from '../../../ui/Stacks';
import { Text } from '../../../ui/Text';
import { colors, radii, spacing } from '../../../ui/theme';

/** The prices and effects of one change order. */
export function ReviewTerms({ content }: { content: ChangeOrderContent }): ReactNode {
  const locale = useLocale();
  const { terms } = content;
  const { costRows, totalRow } = buildPriceTable(content, locale);

  return (
    <Column gap="lg">
      <AmountTable isLarge rows={[...costRows, totalRow]} />
      <Column gap="sm" style={styles.effects}>
        <Row gap="md">
          <Icon icon={CalendarDays} />
          <Text variant="bodyLarge">{formatScheduleEffect(terms.scheduleChangeDays, locale)}</Text>
        </Row>
        <Row gap="md">
          <Icon icon={Wallet} />
          <Text variant="bodyLarge">{formatPaymentEffect(terms.paymentChange, locale)}</Text>
        </Row>
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  effects: { padding: spacing.md, borderRadius: radii.md, backgroundColor: colors.surfaceMuted },
});
