import type { ComponentProps, ReactNode } from 'react';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Header } from './Header';
import { useTranslator } from './LocaleContext';
import { Screen } from './Screen';

interface MessageScreenProps extends ComponentProps<typeof EmptyState> {
  headerTitle: string;
  onBack: () => void;
}

/** Replaces a screen whose subject does not exist. Its only action is to go back. */
export function MessageScreen({ headerTitle, onBack, ...props }: MessageScreenProps): ReactNode {
  const t = useTranslator();
  return (
    <Screen
      header={<Header title={headerTitle} onBack={onBack} />}
      footer={<Button variant="primary" label={t('Go back')} onPress={onBack} />}
    >
      <EmptyState {...props} />
    </Screen>
  );
}
