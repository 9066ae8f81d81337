import type { ReactNode } from 'react';

import { Button } from '../../ui/Button';
import { Header } from '../../ui/Header';
import { ErrorNotice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { navigateBack } from '../navigation/routes';
import type { AsyncAction } from './useAsyncAction';

interface ActionScreenProps {
  title: string;
  actionLabel: string;
  action: AsyncAction;
  /** A button below the main one. */
  secondaryAction?: ReactNode;
  headerActions?: ReactNode;
  canGoBack?: boolean;
  isScrollable?: boolean;
  children: ReactNode;
}

/** A screen whose main button runs `action`. A failure shows above the button. */
export function ActionScreen({
  title,
  actionLabel,
  action: { errorMessage, isPending, runAction },
  secondaryAction,
  headerActions,
  canGoBack = true,
  ...screenProps
}: ActionScreenProps): ReactNode {
  const footer = (
    <>
      <ErrorNotice message={errorMessage} />
      <Button variant="primary" label={actionLabel} isPending={isPending} onPress={runAction} />
      {secondaryAction}
    </>
  );
  return (
    <Screen
      header={
        <Header
          title={title}
          onBack={canGoBack ? navigateBack : undefined}
          actions={headerActions}
        />
      }
      footer={footer}
      {...screenProps}
    />
  );
}
