import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../../../ui/Icon';
import { Column, Row } from '../../../ui/Stacks';
import { Text } from '../../../ui/Text';
import { colors, radii, spacing } from '../../../ui/theme';
import { useAnnouncement } from '../../../ui/useAnnouncement';

export function SuccessBanner({ title, message }: { title: string; message: string }): ReactNode {
  useAnnouncement(`${title}. ${message}`);
  return (
    <Column gap="xs" style={styles.banner}>
      <Row>
        <Icon icon={CircleCheck} color="success" />
        <Text role="heading" variant="display" color="success">
          {title}
        </Text>
      </Row>
      <Text variant="bodyLarge">{message}</Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  banner: { padding: spacing.lg, borderRadius: radii.md, backgroundColor: colors.successSurface },
});
