import type { ReactNode } from 'react';

import { useAsyncAction } from '../../common/async/useAsyncAction';
import { useAppDispatch } from '../../store/hooks';
import { resetSettings } from '../../store/launchThunks';
import { Button } from '../../ui/Button';
import { useTranslator } from '../../ui/LocaleContext';
import { ErrorNotice } from '../../ui/Notice';
import { LaunchErrorScreen } from './LaunchErrorScreen';

export function UnreadableSettingsScreen(): ReactNode {
  const t = useTranslator();
  const dispatch = useAppDispatch();
  const reset = useAsyncAction(
    () => dispatch(resetSettings()),
    t('The settings could not be reset. Restart the phone, then try again.'),
  );
  return (
    <LaunchErrorScreen
      title={t('Your settings could not be read')}
      message={t(
        'If trying again does not help, reset them. You keep every job, and lose your business details, preferences and drafts. The app lock turns off.',
      )}
    >
      <ErrorNotice message={reset.errorMessage} />
      <Button label={t('Reset settings')} isPending={reset.isPending} onPress={reset.runAction} />
    </LaunchErrorScreen>
  );
}
