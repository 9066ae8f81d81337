import { router, useIsFocused } from 'expo-router';
import { type ReactNode, useCallback, useState } from 'react';
import { useAppDispatch } from '../../store/hooks';
import { Button } from '../../ui/Button';
import { useTranslator } from '../../ui/LocaleContext';
import { ErrorNotice, Notice } from '../../ui/Notice';
import { useAsyncAction } from '../async/useAsyncAction';
import { useAsyncValue } from '../async/useAsyncValue';
import { checkUnfinishedRestore, dismissUnfinishedRestore } from './backupStatusThunks';

function DismissibleNotice(): ReactNode {
  const t = useTranslator();
  const dispatch = useAppDispatch();
  const [isDismissed, setIsDismissed] = useState(false);
  const dismissal = useAsyncAction(async () => {
    await dispatch(dismissUnfinishedRestore());
    setIsDismissed(true);
  });
  if (isDismissed) return null;

  return (
    <Notice
      tone="warning"
      title={t('The restore did not finish')}
      message={t('Some jobs or photos may be missing. Choose the same backup to get the rest.')}
    >
      <Button label={t('Restore a backup')} onPress={() => router.navigate('/restore')} />
      <Button label={t('Dismiss')} onPress={dismissal.runAction} />
      <ErrorNotice message={dismissal.errorMessage} />
    </Notice>
  );
}

/** Warns that jobs or photos are missing until an interrupted restore is repeated. */
export function UnfinishedRestoreNotice(): ReactNode {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const result = useAsyncValue(
    useCallback(async () => isFocused && dispatch(checkUnfinishedRestore()), [dispatch, isFocused]),
  );
  return result.status === 'loaded' && result.value && <DismissibleNotice />;
}
