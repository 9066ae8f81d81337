import type { ReactNode } from 'react';

import { navigateBack } from '../../common/navigation/routes';
import { defineMessage } from '../../domain/text/translation';
import { Header } from '../../ui/Header';
import { useTranslator } from '../../ui/LocaleContext';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';

/** docs/privacy.md has the same text, for the store listings. */
const POLICY_SECTIONS = [
  {
    title: defineMessage('What is collected'),
    text: defineMessage(
      'Nothing. The app has no account, server, advertising or analytics, and sends nothing to its makers.',
    ),
  },
  {
    title: defineMessage('What is stored'),
    text: defineMessage(
      "Your business details, jobs, client details, photos, locations and signatures are stored on this phone, encrypted. An iPhone's own backup can include these encrypted files.",
    ),
  },
  {
    title: defineMessage('What the phone provides'),
    text: defineMessage(
      'The camera takes photos and scans codes. Location and motion sensors stamp each photo, and are never used in the background. The app reads only the photos and files that you pick. It never sees your face, fingerprint or passcode.',
    ),
  },
  {
    title: defineMessage('What leaves the phone'),
    text: defineMessage(
      'Only what you send, share, export or back up, to the place that you choose. Documents and exports can show client details and where photos were taken. Backups are encrypted with your passphrase.',
    ),
  },
  {
    title: defineMessage('Error log'),
    text: defineMessage(
      'The app keeps a short list of technical errors, with nothing from your jobs in it. It stays on this phone unless you share it from Diagnostics.',
    ),
  },
  {
    title: defineMessage('Deleting your data'),
    text: defineMessage(
      'Delete all data, in Settings, erases everything that the app keeps on this phone. Copies that you sent or backed up stay where you put them.',
    ),
  },
];

export function PrivacyScreen(): ReactNode {
  const t = useTranslator();
  return (
    <Screen header={<Header title={t('Privacy')} onBack={navigateBack} />}>
      {POLICY_SECTIONS.map(({ title, text }) => (
        <Section key={t(title)} title={t(title)} gap="sm">
          <Text>{t(text)}</Text>
        </Section>
      ))}
    </Screen>
  );
}
