import type { ReactNode } from 'react';

import type { Channel } from '../../domain/pdf/pdfBudget';
import { Notice } from '../../ui/Notice';
import { useAnnouncement } from '../../ui/useAnnouncement';
import type { SendResult } from './sendDocument';

const MESSAGES: Record<Channel, Record<SendResult, string>> = {
  text: {
    sent: 'Text sent.',
    cancelled: 'The text was canceled.',
    unknown: 'Check your messages to see if it went out.',
    shareSheet: 'Texting was not available, so the share sheet opened instead.',
  },
  email: {
    sent: 'E-mail sent.',
    cancelled: 'The e-mail was canceled.',
    unknown: 'Check your mail app to see if it went out.',
    shareSheet: 'E-mail was not available, so the share sheet opened instead.',
  },
};

export interface SendAttempt {
  channel: Channel;
  result: SendResult;
}

export function SendResultNotice({ channel, result }: SendAttempt): ReactNode {
  const message = MESSAGES[channel][result];
  useAnnouncement(message);
  return <Notice tone={result === 'sent' ? 'success' : 'neutral'} message={message} />;
}
