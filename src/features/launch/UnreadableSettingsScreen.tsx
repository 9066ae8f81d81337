import type { ReactNode } from 'react';

import { useAsyncAction } from '../../common/async/useAsyncAction';
import { useAppDispatch } from '../../store/hooks';
import { resetSettings } from '../../store/launchThunks';
import { Button } from '../../ui/Button';
import { ErrorNotice } from '../../ui/Notice';
import { LaunchErrorScreen } from './LaunchErrorScreen';

export function UnreadableSettingsScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const reset = useAsyncAction(
    () => dispatch(resetSettings()),
    'The settings could not be reset. Restart the phone, then try again.',
  );
  return (
    <LaunchErrorScreen
      title="Your settings could not be read"
      message="If trying again does not help, reset them. You keep every job, and lose only your business details and drafts."
    >
      <ErrorNotice message={reset.errorMessage} />
      <Button label="Reset settings" isPending={reset.isPending} onPress={reset.runAction} />
    </LaunchErrorScreen>
  );
}
