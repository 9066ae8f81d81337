import Images from 'lucide-react-native/icons/images';
import type { ReactNode } from 'react';

import { navigateBack } from '../../../common/navigation/routes';
import { EmptyState } from '../../../ui/EmptyState';
import { Header } from '../../../ui/Header';
import { Screen } from '../../../ui/Screen';
import { useRoutePair } from '../routeParamHooks';
import { PhotoList } from './PhotoList';
import { listGridRows } from './photoRows';

/** The After photos of one pair that a later shot replaced. */
export function EarlierAftersScreen(): ReactNode {
  const pair = useRoutePair();
  return (
    <Screen
      isScrollable={false}
      header={<Header title="Earlier After photos" onBack={navigateBack} />}
    >
      <PhotoList
        rows={listGridRows(pair?.earlierAfters ?? [])}
        emptyState={
          <EmptyState
            icon={Images}
            title="No earlier photos"
            message="Shoot the After again, and the one it replaces is kept here."
          />
        }
      />
    </Screen>
  );
}
