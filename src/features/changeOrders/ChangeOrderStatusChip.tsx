import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';

import {
  CHANGE_ORDER_STATUS_LABELS,
  type ChangeOrderStatus,
} from '../../domain/changeOrder/changeOrder';
import { StatusChip, type StatusChipProps } from '../../ui/StatusChip';

const STATUS_STYLES: Record<ChangeOrderStatus, Omit<StatusChipProps, 'label'>> = {
  pending: { tone: 'warning', icon: Clock },
  authorized: { tone: 'success', icon: Check },
  declined: { tone: 'neutral', icon: X },
  voided: { tone: 'danger', icon: Ban },
};

export function ChangeOrderStatusChip({ status }: { status: ChangeOrderStatus }): ReactNode {
  return <StatusChip label={CHANGE_ORDER_STATUS_LABELS[status]} {...STATUS_STYLES[status]} />;
}
