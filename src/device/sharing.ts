import { File } from 'expo-file-system';
import * as MailComposer from 'expo-mail-composer';
import { shareAsync } from 'expo-sharing';
import * as Sms from 'expo-sms';
import { Platform } from 'react-native';

import { splitEmailAddresses } from '../domain/text/contactText';
import type { Composer, ComposeResult, Sharing } from '../services/sharing';
import { loadSharePackage } from './lazyLibraries';
import { trackSystemScreen } from './systemScreens';

const RESULT_BY_MAIL_STATUS: Record<MailComposer.MailComposerStatus, ComposeResult> = {
  sent: 'sent',
  cancelled: 'cancelled',
  // A saved draft may or may not be sent later.
  saved: 'unknown',
  undetermined: 'unknown',
};

function listRecipients(recipient: string): string[] {
  return recipient === '' ? [] : [recipient];
}

const textComposer: Composer = {
  isAvailable: Sms.isAvailableAsync,

  async composeMessage({ recipient, body, attachment }) {
    // Android passes the URI unchanged to the messaging app, which cannot read a file:// URI.
    const uri = Platform.OS === 'android' ? new File(attachment.uri).contentUri : attachment.uri;
    const { result } = await trackSystemScreen(
      Sms.sendSMSAsync(listRecipients(recipient), body, {
        attachments: { uri, mimeType: attachment.mimeType, filename: attachment.fileName },
      }),
    );
    return result;
  },
};

const emailComposer: Composer = {
  isAvailable: MailComposer.isAvailableAsync,

  async composeMessage({ recipient, subject, body, attachment }) {
    const { status } = await trackSystemScreen(
      MailComposer.composeAsync({
        recipients: splitEmailAddresses(recipient),
        subject,
        body,
        attachments: [attachment.uri],
      }),
    );
    // Android's `status` is always "sent", also after a cancel.
    return Platform.OS === 'android' ? 'unknown' : RESULT_BY_MAIL_STATUS[status];
  },
};

export const sharing: Sharing = {
  textComposer,
  emailComposer,
  openShareSheet: ({ uri, mimeType }) => trackSystemScreen(shareAsync(uri, { mimeType })),
  // expo-sharing takes only one file.
  async shareImages(attachments) {
    const urls = attachments.map(({ uri }) => uri);
    const { default: Share } = loadSharePackage();
    await trackSystemScreen(Share.open({ urls, type: 'image/jpeg', failOnCancel: false }));
  },
};
