import Camera from 'lucide-react-native/icons/camera';
import FileBadge from 'lucide-react-native/icons/file-badge';
import PenLine from 'lucide-react-native/icons/pen-line';
import type { ReactNode } from 'react';

import type { Translator } from '../../domain/text/translation';
import { useTranslator } from '../../ui/LocaleContext';
import { Column } from '../../ui/Stacks';
import { type Step, StepList } from '../../ui/StepList';
import { Text } from '../../ui/Text';

function listJobSteps(t: Translator): Step[] {
  return [
    {
      icon: Camera,
      title: t('Shoot the Before'),
      detail: t('Each photo is stamped with its time and place, then sealed.'),
    },
    {
      icon: PenLine,
      title: t('Get extras signed'),
      detail: t('Price hidden damage and have the client sign on the spot.'),
    },
    {
      icon: FileBadge,
      title: t('Send the certificate'),
      detail: t('Line up the After, sign, and send the PDF before you leave.'),
    },
  ];
}

/** Replaces the job list until the first job exists. */
export function FirstJobGuide(): ReactNode {
  const t = useTranslator();
  return (
    <Column gap="xl">
      <Column gap="xs">
        <Text role="heading" variant="display">
          {t('No jobs yet')}
        </Text>
        <Text color="textSecondary">{t("The client's name is all you need to start.")}</Text>
      </Column>
      <StepList steps={listJobSteps(t)} />
    </Column>
  );
}
