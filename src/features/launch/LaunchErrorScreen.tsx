import KeyRound from 'lucide-react-native/icons/key-round';
import { type ReactNode, useState } from 'react';

import { DiagnosticsRow } from '../../common/diagnostics/DiagnosticsRow';
import { DeleteAllDataDialog } from '../../common/profile/DeleteAllDataDialog';
import { APP_NAME } from '../../domain/appName';
import { useAppDispatch } from '../../store/hooks';
import { launchApp } from '../../store/launchThunks';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Header } from '../../ui/Header';
import { useTranslator } from '../../ui/LocaleContext';
import { Screen } from '../../ui/Screen';

interface LaunchErrorScreenProps {
  title: string;
  message: string;
  /** The main action, where trying again is unlikely to help. */
  recovery?: { label: string; onPress: () => void };
  /** A less destructive recovery than deleting all data. */
  children?: ReactNode;
}

export function LaunchErrorScreen({
  title,
  message,
  recovery,
  children,
}: LaunchErrorScreenProps): ReactNode {
  const t = useTranslator();
  const dispatch = useAppDispatch();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  return (
    <Screen
      header={<Header title={APP_NAME} />}
      footer={
        <>
          {recovery && <Button variant="primary" {...recovery} />}
          <Button
            variant={recovery ? 'secondary' : 'primary'}
            label={t('Try again')}
            onPress={() => void dispatch(launchApp())}
          />
          <Button
            variant="tertiary"
            label={t('Delete all data')}
            onPress={() => setIsConfirmingDeletion(true)}
          />
        </>
      }
    >
      <EmptyState icon={KeyRound} title={title} message={message} />
      {children}
      <DiagnosticsRow />
      {isConfirmingDeletion && (
        <DeleteAllDataDialog onCancel={() => setIsConfirmingDeletion(false)} />
      )}
    </Screen>
  );
}
