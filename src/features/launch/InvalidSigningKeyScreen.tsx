import type { ReactNode } from 'react';
import { useAsyncAction } from '../../common/async/useAsyncAction';
import { useAppDispatch } from '../../store/hooks';
import { replaceInvalidSigningKey } from '../../store/launchThunks';
import { Button } from '../../ui/Button';
import { useTranslator } from '../../ui/LocaleContext';
import { ErrorNotice } from '../../ui/Notice';
import { LaunchErrorScreen } from './LaunchErrorScreen';

export function InvalidSigningKeyScreen(): ReactNode {
  const t = useTranslator();
  const dispatch = useAppDispatch();
  const replacement = useAsyncAction(
    () => dispatch(replaceInvalidSigningKey()),
    t('The key could not be replaced. Restart the phone, then try again.'),
  );
  return (
    <LaunchErrorScreen
      title={t('Your signing key is damaged')}
      message={t(
        'New seals would not verify. Make a new key: you keep every job and seal. To get the old key back, restore a backup before you seal anything else.',
      )}
    >
      <ErrorNotice message={replacement.errorMessage} />
      <Button
        label={t('Make a new key')}
        isPending={replacement.isPending}
        onPress={replacement.runAction}
      />
    </LaunchErrorScreen>
  );
}
