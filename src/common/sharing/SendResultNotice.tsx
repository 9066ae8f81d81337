import type { ReactNode } from 'react';
import type { Channel } from '../../domain/pdf/pdfBudget';
import { defineMessage, type Message } from '../../domain/text/translation';

import { useTranslator } from '../../ui/LocaleContext';
import { Notice } from '../../ui/Notice';
import { useAnnouncement } from '../../ui/useAnnouncement';
import type { SendResult } from './sendDocument';

const MESSAGES: Record<Channel, Record<SendResult, Message>> = {
  text: {
    sent: defineMessage('Text sent.'),
    cancelled: defineMessage('The text was canceled.'),
    unknown: defineMessage('Check your messages to see if it went out.'),
    shareSheet: defineMessage('Texting was not available, so the share sheet opened instead.'),
  },
  email: {
    sent: defineMessage('E-mail sent.'),
    cancelled: defineMessage('The e-mail was canceled.'),
    unknown: defineMessage('Check your mail app to see if it went out.'),
    shareSheet: defineMessage('E-mail was not available, so the share sheet opened instead.'),
  },
};

export interface SendAttempt {
  channel: Channel;
  result: SendResult;
}

export function SendResultNotice({ channel, result }: SendAttempt): ReactNode {
  const t = useTranslator();
  const message = t(MESSAGES[channel][result]);
  useAnnouncement(message);
  return <Notice tone={result === 'sent' ? 'success' : 'neutral'} message={message} />;
}
