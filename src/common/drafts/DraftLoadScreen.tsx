import FileExclamationPoint from 'lucide-react-native/icons/file-exclamation-point';
import type { ReactNode } from 'react';

import { getUserMessage } from '../../domain/errors';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Header } from '../../ui/Header';
import { LoadingState } from '../../ui/LoadingState';
import { useTranslator } from '../../ui/LocaleContext';
import { Screen } from '../../ui/Screen';
import type { AsyncValue } from '../async/useAsyncValue';
import { navigateBack } from '../navigation/routes';

interface DraftLoadScreenProps {
  title: string;
  load: Exclude<AsyncValue<unknown>, { status: 'loaded' }>;
}

/** Replaces a form while its draft is loading or could not be read. */
export function DraftLoadScreen({ title, load }: DraftLoadScreenProps): ReactNode {
  const t = useTranslator();
  const header = <Header title={title} onBack={navigateBack} />;
  if (load.status === 'loading') {
    return (
      <Screen header={header}>
        <LoadingState message={t('Opening…')} />
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      footer={<Button variant="primary" label={t('Try again')} onPress={load.retryLoad} />}
    >
      <EmptyState
        icon={FileExclamationPoint}
        title={t('Drafts could not be read')}
        message={getUserMessage(
          load.error,
          t('Nothing was lost. Try again, or restart the phone.'),
        )}
      />
    </Screen>
  );
}
