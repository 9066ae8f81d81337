import { router } from 'expo-router';
import FilePlus from 'lucide-react-native/icons/file-plus';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';

import { AmountTable } from '../../../common/job/AmountTable';
import { useJobRecord } from '../../../common/job/JobRecordContext';
import { getNewChangeOrderUrl } from '../../../common/navigation/changeOrderUrls';
import { BalanceRow } from '../../../common/payment/BalanceRow';
import { MissingDetailsOffer } from '../../../common/profile/MissingDetailsOffer';
import { listJobTotalRows } from '../../../documents/parts/totals';
import { filterByStatus } from '../../../domain/changeOrder/changeOrder';
import { sumAuthorizedMinor } from '../../../domain/changeOrder/changeOrderCosts';
import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';
import { List } from '../../../ui/List';
import { useLocale, useTranslator } from '../../../ui/LocaleContext';
import { NavigationRow } from '../../../ui/NavigationRow';
import { Screen } from '../../../ui/Screen';
import { Section } from '../../../ui/Section';
import { Column } from '../../../ui/Stacks';
import { SEND_SIGNED_ACTION, startBatchAction } from './batchActions';
import { ChangeOrderCard } from './ChangeOrderCard';
import { listSectionRows } from './changeOrderRows';

import { NewChangeOrderDraft } from './NewChangeOrderDraft';
import { PendingChangeOrdersNotice } from './PendingChangeOrdersNotice';
import { TwiceSignedNotice } from './TwiceSignedNotice';

/** These follow the list, so that a small screen shows change orders without scrolling. */
function FurtherActions(): ReactNode {
  const t = useTranslator();
  const record = useJobRecord();
  return (
    <Column>
      {filterByStatus(record.changeOrders, 'authorized').length > 0 && (
        <NavigationRow
          icon={Send}
          label={t('Send signed copy')}
          detail={t('A PDF, by text or e-mail')}
          onPress={() => startBatchAction(record, SEND_SIGNED_ACTION)}
        />
      )}
      <BalanceRow />
    </Column>
  );
}

export function UnexpectedTab(): ReactNode {
  const t = useTranslator();
  const locale = useLocale();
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
            {changeOrders.length > 0 && (
              <AmountTable rows={listJobTotalRows(job, sumAuthorizedMinor(changeOrders), locale)} />
            )}
            <TwiceSignedNotice />
            <MissingDetailsOffer />
          </>
        }
        footer={changeOrders.length > 0 && <FurtherActions />}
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
