import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';

import { useJobRecord } from '../../../common/job/JobRecordContext';
import { getChangeOrderUrl } from '../../../common/navigation/changeOrderUrls';
import { navigateBack } from '../../../common/navigation/routes';
import { Header } from '../../../ui/Header';
import { IconButton } from '../../../ui/IconButton';
import { useTranslator } from '../../../ui/LocaleContext';
import { Screen } from '../../../ui/Screen';
import { type ChangeOrderProps, withChangeOrder } from '../withChangeOrder';
import { ChangeOrderActions } from './ChangeOrderActions';
import { ChangeOrderDetails } from './ChangeOrderDetails';
import { ChangeOrderFooter } from './ChangeOrderFooter';
import { ChangeOrderStatusNotice } from './ChangeOrderStatusNotice';
import { DeliveryHistory } from './DeliveryHistory';
import { UnsavedEdits } from './UnsavedEdits';

function LoadedChangeOrderScreen({ changeOrder }: ChangeOrderProps): ReactNode {
  const t = useTranslator();
  const { job } = useJobRecord();
  const isPending = changeOrder.status === 'pending';
  const editButton = (
    <IconButton
      icon={Pencil}
      color="textOnDark"
      accessibilityLabel={t('Edit')}
      onPress={() => router.navigate(getChangeOrderUrl(job.id, changeOrder.id, 'edit'))}
    />
  );

  return (
    <Screen
      // A new key scrolls to the top, where the status and the note are.
      key={`${changeOrder.status}/${changeOrder.approvalNote !== null}`}
      header={
        <Header
          title={t('Change order {number}', { number: changeOrder.number })}
          subtitle={job.clientName}
          onBack={navigateBack}
          actions={isPending && editButton}
        />
      }
      footer={<ChangeOrderFooter changeOrder={changeOrder} />}
    >
      <ChangeOrderStatusNotice changeOrder={changeOrder} />
      {isPending && <UnsavedEdits changeOrder={changeOrder} />}
      <ChangeOrderDetails changeOrder={changeOrder} />
      <DeliveryHistory changeOrder={changeOrder} />
      <ChangeOrderActions changeOrder={changeOrder} />
    </Screen>
  );
}

export const ChangeOrderScreen = withChangeOrder(LoadedChangeOrderScreen);
