import type { ReactNode } from 'react';
import type { DeliveryRoute } from '../../domain/approval/delivery';
import { filterByIds } from '../../domain/changeOrder/changeOrder';
import type { Channel } from '../../domain/pdf/pdfBudget';
import { defineMessage, type Message } from '../../domain/text/translation';

import { useTranslator } from '../../ui/LocaleContext';
import { Notice } from '../../ui/Notice';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { useJobRecord } from '../job/JobRecordContext';
import { NotSentButton } from './NotSentButton';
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
  route: DeliveryRoute;
  result: SendResult;
}

interface SendResultNoticeProps extends SendAttempt {
  /** The deliveries that the attempt recorded. */
  deliveryIds: readonly string[];
}

export function SendResultNotice({ route, result, deliveryIds }: SendResultNoticeProps): ReactNode {
  const t = useTranslator();
  const { deliveries } = useJobRecord();
  const message =
    route === 'shareSheet'
      ? t('Check the other app to see if it went out.')
      : t(MESSAGES[route][result]);
  useAnnouncement(message);

  const isRemoved = filterByIds(deliveries, deliveryIds).length < deliveryIds.length;
  if (isRemoved) return null;
  return (
    <Notice tone={result === 'sent' ? 'success' : 'neutral'} message={message}>
      {result !== 'sent' && <NotSentButton deliveryIds={deliveryIds} />}
    </Notice>
  );
}
