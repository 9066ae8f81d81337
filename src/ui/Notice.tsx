import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconComponent } from './Icon';
import { Column, Row } from './Stacks';
import { Text } from './Text';
import { colors, radii, spacing, type Tone, tones } from './theme';
import { useAnnouncement } from './useAnnouncement';

const TONE_ICONS: Record<Tone, IconComponent> = {
  neutral: Info,
  info: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
};

interface NoticeProps {
  /** A "danger" notice is announced by screen readers. */
  tone: Tone;
  title?: string;
  message: string;
  /** Buttons. */
  children?: ReactNode;
}

export function Notice({ tone, title, message, children }: NoticeProps): ReactNode {
  const { color, backgroundColor } = tones[tone];
  const isAlert = tone === 'danger';
  useAnnouncement(isAlert ? message : undefined);
  return (
    <Column gap="md" style={[styles.notice, { backgroundColor: colors[backgroundColor] }]}>
      <Row accessible role={isAlert ? 'alert' : undefined} style={styles.summary}>
        <Icon icon={TONE_ICONS[tone]} color={color} />
        <Column isFlexible>
          {!!title && (
            <Text variant="bodyStrong" color={color}>
              {title}
            </Text>
          )}
          <Text color={color}>{message}</Text>
        </Column>
      </Row>
      {children}
    </Column>
  );
}

/** Renders nothing while `message` is null. */
export function ErrorNotice({ message }: { message: string | null }): ReactNode {
  return message !== null && <Notice tone="danger" message={message} />;
}

const styles = StyleSheet.create({
  notice: { padding: spacing.md, borderRadius: radii.md },
  summary: { alignItems: 'flex-start' },
});
