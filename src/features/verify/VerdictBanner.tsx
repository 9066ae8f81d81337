import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '../../ui/Icon';
import { Column, Row } from '../../ui/Stacks';
import { Text } from '../../ui/Text';
import { borderWidths, colors, radii, spacing, tones } from '../../ui/theme';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { getVerdict } from './verdicts';
import type { Verification } from './Verification';

export function VerdictBanner({ verification }: { verification: Verification }): ReactNode {
  const { tone, icon, title, message } = getVerdict(verification);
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
        <Icon icon={icon} color={color} size="iconLarge" />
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
