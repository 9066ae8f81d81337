import { router } from 'expo-router';
import FilePlus from 'lucide-react-native/icons/file-plus';
import type { ReactNode } from 'react';

import { useJobRecord } from '../../../common/job/JobRecordContext';
import { getNewItemUrl } from '../../../common/navigation/changeOrderUrls';
import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';
import { List } from '../../../ui/List';
import { Screen } from '../../../ui/Screen';
import { ItemCard } from './ItemCard';
import { JobTotals } from './JobTotals';
import { PendingItemsNotice } from './PendingItemsNotice';
import { UnfinishedItem } from './UnfinishedItem';

export function UnexpectedTab(): ReactNode {
  const { job, changeOrders } = useJobRecord();
  return (
    <Screen
      isScrollable={false}
      footer={
        <Button
          variant="primary"
          label="+ UNEXPECTED"
          onPress={() => router.navigate(getNewItemUrl(job.id))}
        />
      }
    >
      <List
        items={changeOrders.toReversed()}
        getKey={({ id }) => id}
        renderItem={(changeOrder) => <ItemCard changeOrder={changeOrder} />}
        header={
          <>
            <UnfinishedItem />
            {changeOrders.length > 0 && <JobTotals />}
            <PendingItemsNotice />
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
