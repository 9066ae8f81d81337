import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import FileCheck from 'lucide-react-native/icons/file-check';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldX from 'lucide-react-native/icons/shield-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconComponent } from '../../ui/Icon';
import { useLocale } from '../../ui/LocaleContext';
import { Column, Row } from '../../ui/Stacks';
import { Text } from '../../ui/Text';
import { borderWidths, colors, radii, spacing, type Tone, tones } from '../../ui/theme';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { getVerdict } from './verdicts';
import type { SourceKind, Verification } from './Verification';

const VERDICT_ICONS: Record<Tone, IconComponent> = {
  success: ShieldCheck,
  info: FileCheck,
  neutral: CircleQuestionMark,
  warning: TriangleAlert,
  danger: ShieldX,
};

interface VerdictBannerProps {
  verification: Verification;
  sourceKind: SourceKind;
}

export function VerdictBanner({ verification, sourceKind }: VerdictBannerProps): ReactNode {
  const { tone, title, message } = getVerdict(verification, sourceKind, useLocale());
  const { color, backgroundColor } = tones[tone];
  useAnnouncement(title);
  return (
    <Column
      gap="sm"
      style={[
        styles.banner,
        { backgroundColor: colors[backgroundColor], borderColor: colors[color] },
      ]}
    >
      <Row gap="md">
        <Icon icon={VERDICT_ICONS[tone]} color={color} size="iconLarge" />
        <Text role="heading" variant="title" color={color}>
          {title}
        </Text>
      </Row>
      <Text color={color}>{message}</Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  banner: { padding: spacing.md, borderWidth: borderWidths.thick, borderRadius: radii.md },
});
