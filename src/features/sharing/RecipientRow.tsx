import Mail from 'lucide-react-native/icons/mail';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { formatByteCount } from '../../domain/bytes';
import { type Channel, isWithinLimit } from '../../domain/pdfBudget';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Stacks';
import { Text } from '../../ui/Text';
import { MAX_BAR_FONT_SCALE } from '../../ui/theme';

const CHANNEL_DETAILS = {
  text: { icon: MessageSquareText, noRecipientText: 'No phone number for this client' },
  email: { icon: Mail, noRecipientText: 'No e-mail for this client' },
};

interface RecipientRowProps {
  channel: Channel;
  recipient: string;
  byteCount: number;
}

/** The recipient can be copied, because some messaging apps ignore a prefilled number. */
export function RecipientRow({ channel, recipient, byteCount }: RecipientRowProps): ReactNode {
  const { icon, noRecipientText } = CHANNEL_DETAILS[channel];
  const isTooLarge = channel === 'text' && !isWithinLimit(byteCount, channel);
  const textProps = {
    color: isTooLarge ? 'danger' : 'text',
    maxFontSizeMultiplier: MAX_BAR_FONT_SCALE,
  } as const;
  return (
    <Row>
      <Icon icon={icon} size="iconSmall" color={textProps.color} />
      <Text selectable variant="caption" style={styles.recipient} {...textProps}>
        {isTooLarge ? 'Too large to text. Use e-mail.' : recipient || noRecipientText}
      </Text>
      <Text variant="captionStrong" style={styles.size} {...textProps}>
        {formatByteCount(byteCount)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  recipient: { flex: 1, minWidth: 0 },
  size: { flexShrink: 0 },
});
