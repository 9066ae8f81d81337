import { router } from 'expo-router';
import FilePlus from 'lucide-react-native/icons/file-plus';
import type { ReactNode } from 'react';

import { useJobRecord } from '../../../common/job/JobRecordContext';
import { getNewChangeOrderUrl } from '../../../common/navigation/changeOrderUrls';
import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';
import { List } from '../../../ui/List';
import { Screen } from '../../../ui/Screen';
import { ChangeOrderCard } from './ChangeOrderCard';
import { JobTotals } from './JobTotals';
import { NewChangeOrderDraft } from './NewChangeOrderDraft';
import { PendingChangeOrdersNotice } from './PendingChangeOrdersNotice';

export function UnexpectedTab(): ReactNode {
  const { job, changeOrders } = useJobRecord();
  return (
    <Screen
      isScrollable={false}
      footer={
        <Button
          variant="primary"
          label="+ UNEXPECTED"
          onPress={() => router.navigate(getNewChangeOrderUrl(job.id))}
        />
      }
    >
      <List
        items={changeOrders.toReversed()}
        getKey={({ id }) => id}
        renderItem={(changeOrder) => <ChangeOrderCard changeOrder={changeOrder} />}
        header={
          <>
            <NewChangeOrderDraft />
            {changeOrders.length > 0 && <JobTotals />}
            <PendingChangeOrdersNotice />
          </>
        }
        emptyState={
          <EmptyState
            icon={FilePlus}
            title="No change orders yet"
            message="Hidden damage, or a request for more work? Photograph it, price it and have the client sign before you start."
          />
        }
      />
    </Screen>
  );
}
