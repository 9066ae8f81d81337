import type { ReactNode } from 'react';

import { Button } from '../../ui/Button';
import { Header } from '../../ui/Header';
import { ErrorNotice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import type { AsyncAction } from '../async/useAsyncAction';
import { navigateBack } from '../navigation/routes';

interface ActionScreenProps {
  title: string;
  actionLabel: string;
  action: AsyncAction;
  isScrollable?: boolean;
  children: ReactNode;
}

/** A step of a backup or a restore. Its one button runs `action`, whose failure shows above it. */
export function ActionScreen({
  title,
  actionLabel,
  action: { errorMessage, isPending, runAction },
  ...screenProps
}: ActionScreenProps): ReactNode {
  const footer = (
    <>
      <ErrorNotice message={errorMessage} />
      <Button variant="primary" label={actionLabel} isPending={isPending} onPress={runAction} />
    </>
  );
  return (
    <Screen
      header={<Header title={title} onBack={navigateBack} />}
      footer={footer}
      {...screenProps}
    />
  );
}
