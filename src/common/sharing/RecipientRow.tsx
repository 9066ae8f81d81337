import Mail from 'lucide-react-native/icons/mail';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { type Channel, isWithinLimit } from '../../domain/pdf/pdfBudget';
import { formatByteCount } from '../../domain/text/byteCountText';
import { defineMessage } from '../../domain/text/translation';
import { Icon } from '../../ui/Icon';
import { useTranslator } from '../../ui/LocaleContext';
import { Row } from '../../ui/Stacks';
import { Text } from '../../ui/Text';

const CHANNEL_DETAILS = {
  text: {
    icon: MessageSquareText,
    noRecipientText: defineMessage('Type the number when you send'),
  },
  email: { icon: Mail, noRecipientText: defineMessage('Type the address when you send') },
};

interface RecipientRowProps {
  channel: Channel;
  recipient: string;
  byteCount: number;
}

/** The recipient can be copied, because some messaging apps ignore a prefilled number. */
export function RecipientRow({ channel, recipient, byteCount }: RecipientRowProps): ReactNode {
  const t = useTranslator();
  const { icon, noRecipientText } = CHANNEL_DETAILS[channel];
  const isTooLarge = channel === 'text' && !isWithinLimit(byteCount, channel);
  const color = isTooLarge ? 'danger' : 'text';
  return (
    <Row>
      <Icon icon={icon} size="iconSmall" color={color} />
      <Text selectable variant="caption" style={styles.recipient} color={color}>
        {isTooLarge ? t('Too large to text. Use e-mail.') : recipient || t(noRecipientText)}
      </Text>
      <Text variant="captionStrong" style={styles.size} color={color}>
        {formatByteCount(byteCount)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  recipient: { flex: 1, minWidth: 0 },
  size: { flexShrink: 0 },
});
