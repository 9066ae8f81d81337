import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { STACK_OPTIONS } from '../../common/navigation/stackOptions';

export function SettingsLayout(): ReactNode {
  return <Stack screenOptions={STACK_OPTIONS} />;
}
