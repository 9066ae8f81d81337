import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  CHANGE_ORDER_STATUS_LABELS,
  type ChangeOrderStatus,
} from '../../domain/changeOrder/changeOrder';
import { useTranslator } from '../../ui/LocaleContext';
import { Row } from '../../ui/Stacks';
import { StatusChip, type StatusChipProps } from '../../ui/StatusChip';

const STATUS_STYLES: Record<ChangeOrderStatus, Omit<StatusChipProps, 'label'>> = {
  pending: { tone: 'warning', icon: Clock },
  authorized: { tone: 'success', icon: Check },
  declined: { tone: 'neutral', icon: X },
  voided: { tone: 'danger', icon: Ban },
};

interface ChangeOrderChipsProps {
  status: ChangeOrderStatus;
  /** From `listChangeOrderTags`. */
  tags: readonly string[];
}

export function ChangeOrderChips({ status, tags }: ChangeOrderChipsProps): ReactNode {
  const t = useTranslator();
  return (
    <Row gap="xs" canWrap style={styles.chips}>
      <StatusChip label={t(CHANGE_ORDER_STATUS_LABELS[status])} {...STATUS_STYLES[status]} />
      {tags.map((tag) => (
        <StatusChip key={tag} tone="info" label={tag} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ chips: { maxWidth: '100%' } });
