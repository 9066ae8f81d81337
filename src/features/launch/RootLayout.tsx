import { Stack } from 'expo-router';
import { type ReactNode, useEffect } from 'react';

import { STACK_OPTIONS } from '../../common/navigation/stackOptions';
import { useSharedFileExpiry } from '../../common/sharing/useSharedFileExpiry';
import { APP_NAME } from '../../domain/appName';
import { useServices } from '../../services/ServicesContext';
import { skipYieldsInBackground } from '../../services/yieldToUi';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { launchApp } from '../../store/launchThunks';
import { selectSession } from '../../store/sessionSlice';
import { Coverable } from '../../ui/Coverable';
import { Header } from '../../ui/Header';
import { LoadingState } from '../../ui/LoadingState';
import { useTranslator } from '../../ui/LocaleContext';
import { Screen } from '../../ui/Screen';
import { InterruptedImport } from './InterruptedImport';
import { InvalidSigningKeyScreen } from './InvalidSigningKeyScreen';
import { LaunchErrorScreen } from './LaunchErrorScreen';
import { UnreadableSettingsScreen } from './UnreadableSettingsScreen';

export function RootLayout(): ReactNode {
  const t = useTranslator();
  const dispatch = useAppDispatch();
  const session = useAppSelector(selectSession);
  const { system } = useServices();
  useSharedFileExpiry();
  useEffect(() => skipYieldsInBackground(system), [system]);
  useEffect(() => {
    void dispatch(launchApp());
  }, [dispatch]);

  if (session.status === 'loading') {
    return (
      <Screen header={<Header title={APP_NAME} />}>
        <LoadingState message={t('Opening…')} />
      </Screen>
    );
  }
  if (session.status === 'failed') {
    return (
      <LaunchErrorScreen title={t('Your jobs could not be opened')} message={session.userMessage} />
    );
  }
  if (session.status === 'settingsUnreadable') return <UnreadableSettingsScreen />;
  if (session.status === 'signingKeyInvalid') return <InvalidSigningKeyScreen />;
  return (
    <Coverable>
      <Stack screenOptions={STACK_OPTIONS}>
        <Stack.Protected guard={session.status === 'ready'}>
          <Stack.Screen name="index" />
          <Stack.Screen name="jobs/new" />
          <Stack.Screen name="jobs/[jobId]" />
          <Stack.Screen name="settings" />
        </Stack.Protected>
        <Stack.Protected guard={session.status === 'needsSetup'}>
          <Stack.Screen name="setup" />
        </Stack.Protected>
        <Stack.Protected guard={session.status === 'needsPermissions'}>
          <Stack.Screen name="permissions" />
        </Stack.Protected>
        <Stack.Protected guard={session.status === 'keyMissing'}>
          <Stack.Screen name="key-missing" />
        </Stack.Protected>
      </Stack>
      {session.status === 'ready' && <InterruptedImport />}
    </Coverable>
  );
}
