import type { ComponentProps, ReactNode } from 'react';

import { Header } from '../../ui/Header';
import { Screen } from '../../ui/Screen';
import { useClientSession } from './ClientSessionContext';

interface ClientScreenProps extends Omit<ComponentProps<typeof Screen>, 'header'> {
  title: string;
  subtitle?: string;
}

/** A screen inside a `ClientSession`. Its content must not link to any other route. */
export function ClientScreen({ title, subtitle, ...screenProps }: ClientScreenProps): ReactNode {
  const { requestExit } = useClientSession();
  return (
    <Screen
      header={<Header title={title} subtitle={subtitle} onBack={() => requestExit()} />}
      {...screenProps}
    />
  );
}
