import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';

import { useJobRecord } from '../../../common/job/JobRecordContext';
import { getItemUrl } from '../../../common/navigation/changeOrderUrls';
import { navigateBack } from '../../../common/navigation/routes';
import { Header } from '../../../ui/Header';
import { IconButton } from '../../../ui/IconButton';
import { Screen } from '../../../ui/Screen';
import { type ChangeOrderProps, withChangeOrder } from '../withChangeOrder';
import { ItemActions } from './ItemActions';
import { ItemContent } from './ItemContent';
import { ItemFooter } from './ItemFooter';
import { ItemStatus } from './ItemStatus';
import { UnsavedEdits } from './UnsavedEdits';

function ItemDetails({ changeOrder }: ChangeOrderProps): ReactNode {
  const { job } = useJobRecord();
  const isPending = changeOrder.status === 'pending';
  const editButton = (
    <IconButton
      icon={Pencil}
      color="textOnDark"
      accessibilityLabel="Edit"
      onPress={() => router.navigate(getItemUrl(job.id, changeOrder.id, 'edit'))}
    />
  );

  return (
    <Screen
      header={
        <Header
          title={`Change order ${changeOrder.number}`}
          subtitle={job.clientName}
          onBack={navigateBack}
          actions={isPending && editButton}
        />
      }
      footer={<ItemFooter changeOrder={changeOrder} />}
    >
      <ItemStatus changeOrder={changeOrder} />
      {isPending && <UnsavedEdits changeOrder={changeOrder} />}
      <ItemContent changeOrder={changeOrder} />
      <ItemActions changeOrder={changeOrder} />
    </Screen>
  );
}

export const ItemScreen = withChangeOrder(ItemDetails);
