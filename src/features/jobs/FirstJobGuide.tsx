import Camera from 'lucide-react-native/icons/camera';
import FileBadge from 'lucide-react-native/icons/file-badge';
import PenLine from 'lucide-react-native/icons/pen-line';
import type { ReactNode } from 'react';

import { Column } from '../../ui/Stacks';
import { type Step, StepList } from '../../ui/StepList';
import { Text } from '../../ui/Text';

const JOB_STEPS: Step[] = [
  {
    icon: Camera,
    title: 'Shoot the Before',
    detail: 'Each photo is stamped with its time and place, then sealed.',
  },
  {
    icon: PenLine,
    title: 'Get extras signed',
    detail: 'Price hidden damage and have the client sign on the spot.',
  },
  {
    icon: FileBadge,
    title: 'Send the certificate',
    detail: 'Line up the After, sign, and send the PDF before you leave.',
  },
];

/** Replaces the job list until the first job exists. */
export function FirstJobGuide(): ReactNode {
  return (
    <Column gap="xl">
      <Column gap="xs">
        <Text role="heading" variant="display">
          No jobs yet
        </Text>
        <Text color="textSecondary">{"The client's name is all you need to start."}</Text>
      </Column>
      <StepList steps={JOB_STEPS} />
    </Column>
  );
}
