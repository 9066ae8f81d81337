import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Check from 'lucide-react-native/icons/check';
import Hammer from 'lucide-react-native/icons/hammer';
import type { ReactNode } from 'react';

import { JOB_STATUS_LABELS, type JobStatus } from '../../domain/job/job';
import { useTranslator } from '../../ui/LocaleContext';
import { StatusChip, type StatusChipProps } from '../../ui/StatusChip';

const STATUS_STYLES: Record<JobStatus, Omit<StatusChipProps, 'label'>> = {
  open: { tone: 'neutral', icon: Hammer },
  completed: { tone: 'info', icon: Check },
  certified: { tone: 'success', icon: BadgeCheck },
};

export function JobStatusChip({ status }: { status: JobStatus }): ReactNode {
  const t = useTranslator();
  return <StatusChip label={t(JOB_STATUS_LABELS[status])} {...STATUS_STYLES[status]} />;
}
