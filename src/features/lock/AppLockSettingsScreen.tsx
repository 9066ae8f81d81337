import EyeOff from 'lucide-react-native/icons/eye-off';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import PenLine from 'lucide-react-native/icons/pen-line';
import type { ReactNode } from 'react';

import { ActionScreen } from '../../common/async/ActionScreen';
import { useAsyncAction } from '../../common/async/useAsyncAction';
import { useAsyncValue } from '../../common/async/useAsyncValue';
import { navigateBack } from '../../common/navigation/routes';
import type { Translator } from '../../domain/text/translation';
import { useServices } from '../../services/ServicesContext';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectIsLockOn } from '../../store/sessionSlice';
import { useTranslator } from '../../ui/LocaleContext';
import { Notice } from '../../ui/Notice';
import { type Step, StepList } from '../../ui/StepList';
import { Text } from '../../ui/Text';
import { GRACE_PERIOD_MINUTES } from './AbsenceTimer';
import { changeAppLock } from './changeAppLock';

function listLockEffects(t: Translator): Step[] {
  return [
    {
      icon: LockKeyhole,
      title: t('When you open the app'),
      detail: t(
        'Also after {count, plural, one {# minute} other {# minutes}} away. Whatever you were doing is kept.',
        { count: GRACE_PERIOD_MINUTES.background },
      ),
    },
    {
      icon: PenLine,
      title: t('After a client has the phone'),
      detail: t('They can read and sign, but cannot go on to your other screens.'),
    },
    {
      icon: EyeOff,
      title: t('In the app switcher'),
      detail: t('Your jobs are hidden there. On Android this also blocks screenshots.'),
    },
  ];
}

export function AppLockSettingsScreen(): ReactNode {
  const t = useTranslator();
  const dispatch = useAppDispatch();
  const isLockOn = useAppSelector(selectIsLockOn);
  const hasPasscode = useAsyncValue(useServices().appLock.hasPasscode);
  const actionLabel = isLockOn ? t('Turn the lock off') : t('Turn the lock on');
  const toggle = useAsyncAction(async () => {
    if (await dispatch(changeAppLock(!isLockOn, actionLabel))) navigateBack();
  });

  return (
    <ActionScreen title={t('App lock')} actionLabel={actionLabel} action={toggle}>
      {isLockOn && hasPasscode.status === 'loaded' && !hasPasscode.value && (
        <Notice
          tone="warning"
          message={t('This phone no longer has a passcode, so anyone can unlock the app.')}
        />
      )}
      <Text>
        {t('Protect your jobs with the face, fingerprint or passcode that opens this phone.')}
      </Text>
      <StepList steps={listLockEffects(t)} />
    </ActionScreen>
  );
}
