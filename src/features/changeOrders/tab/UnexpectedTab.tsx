import { router } from 'expo-router';
import FilePlus from 'lucide-react-native/icons/file-plus';
import type { ReactNode } from 'react';

import { useJobRecord } from '../../../common/job/JobRecordContext';
import { getNewChangeOrderUrl } from '../../../common/navigation/changeOrderUrls';
import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';
import { List } from '../../../ui/List';
import { useTranslator } from '../../../ui/LocaleContext';
import { Screen } from '../../../ui/Screen';
import { Section } from '../../../ui/Section';
import { ChangeOrderCard } from './ChangeOrderCard';
import { listSectionRows } from './changeOrderRows';
import { JobTotals } from './JobTotals';
import { NewChangeOrderDraft } from './NewChangeOrderDraft';
import { PendingChangeOrdersNotice } from './PendingChangeOrdersNotice';
import { TwiceSignedNotice } from './TwiceSignedNotice';

export function UnexpectedTab(): ReactNode {
  const t = useTranslator();
  const { job, changeOrders } = useJobRecord();
  return (
    <Screen
      isScrollable={false}
      footer={
        <Button
          variant="primary"
          label={t('+ UNEXPECTED')}
          onPress={() => router.navigate(getNewChangeOrderUrl(job.id))}
        />
      }
    >
      <List
        items={listSectionRows(changeOrders, t)}
        getKey={({ key }) => key}
        getItemType={({ type }) => type}
        renderItem={(row) =>
          row.type === 'heading' ? (
            <Section title={row.title} />
          ) : (
            <ChangeOrderCard changeOrder={row.changeOrder} />
          )
        }
        header={
          <>
            <NewChangeOrderDraft />
            <PendingChangeOrdersNotice />
            {changeOrders.length > 0 && <JobTotals />}
            <TwiceSignedNotice />
          </>
        }
        emptyState={
          <EmptyState
            icon={FilePlus}
            title={t('No change orders yet')}
            message={t(
              'Hidden damage, or a request for more work? Photograph it, price it and have the client sign before you start.',
            )}
          />
        }
      />
    </Screen>
  );
}
