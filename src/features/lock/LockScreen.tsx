import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import type { ReactNode } from 'react';

import { ActionScreen } from '../../common/async/ActionScreen';
import type { AsyncAction } from '../../common/async/useAsyncAction';
import { APP_NAME } from '../../domain/appName';
import type { LockReason } from '../../store/lockSlice';
import { EmptyState } from '../../ui/EmptyState';
import { useTranslator } from '../../ui/LocaleContext';

interface LockScreenProps {
  reason: LockReason;
  unlock: AsyncAction;
}

/** It is mounted once for the root and once for each open modal, so it has no effects. */
export function LockScreen({ reason, unlock }: LockScreenProps): ReactNode {
  const t = useTranslator();
  return (
    <ActionScreen title={APP_NAME} actionLabel={t('Unlock')} action={unlock} canGoBack={false}>
      <EmptyState
        icon={LockKeyhole}
        title={
          reason === 'clientScreen' ? t('Please hand the phone back') : t('Your jobs are locked')
        }
        message={t('Unlock with the face, fingerprint or passcode that opens this phone.')}
      />
    </ActionScreen>
  );
}
