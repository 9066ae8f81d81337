import { router } from 'expo-router';
import FileArchive from 'lucide-react-native/icons/file-archive';
import Pencil from 'lucide-react-native/icons/pencil';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Thermometer from 'lucide-react-native/icons/thermometer';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';

import { useJobRecord } from '../../common/job/JobRecordContext';
import { JobStatusChip } from '../../common/job/JobStatusChip';
import { getJobUrl, navigateBack } from '../../common/navigation/routes';
import { BalanceRow } from '../../common/payment/BalanceRow';
import { AUTHORIZED_TOTAL_LABEL } from '../../documents/parts/totals';
import { sumAuthorizedMinor } from '../../domain/changeOrder/changeOrderCosts';
import type { JobRecord } from '../../domain/job/jobRecord';
import { formatMoney } from '../../domain/money/money';
import { TRADE_LABELS } from '../../domain/profile/trade';
import { Button } from '../../ui/Button';
import { type Detail, DetailList } from '../../ui/DetailList';
import { Header } from '../../ui/Header';
import { useLocale, useTranslator } from '../../ui/LocaleContext';
import { NavigationRow } from '../../ui/NavigationRow';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { DeleteJobDialog } from './DeleteJobDialog';

function listJobDetails({ job, changeOrders }: JobRecord, locale: string): Detail[] {
  const formatAmount = (amountMinor: number | null): string =>
    amountMinor === null ? '' : formatMoney(amountMinor, job.currency, locale);
  return [
    { label: 'Client', value: job.clientName },
    { label: 'Phone', value: job.clientPhone },
    { label: 'E-mail', value: job.clientEmail },
    { label: 'Job', value: job.title },
    { label: 'Site', value: job.siteLabel },
    { label: 'Address', value: job.address },
    { label: 'Trade', value: TRADE_LABELS[job.trade] },
    { label: 'Reference', value: job.reference },
    { label: 'Original price', value: formatAmount(job.originalPriceMinor) },
    { label: AUTHORIZED_TOTAL_LABEL, value: formatAmount(sumAuthorizedMinor(changeOrders)) },
    { label: 'Private notes', value: job.notes },
  ].filter(({ value }) => value !== '');
}

export function JobDetailsScreen(): ReactNode {
  const t = useTranslator();
  const record = useJobRecord();
  const locale = useLocale();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const jobId = record.job.id;
  return (
    <Screen
      header={<Header title="Job details" onBack={navigateBack} />}
      footer={
        <Button
          variant="primary"
          icon={Pencil}
          label="Edit job"
          onPress={() => router.navigate(getJobUrl(jobId, 'edit'))}
        />
      }
    >
      <JobStatusChip status={record.job.status} />
      <DetailList details={listJobDetails(record, locale)} />
      <Section title="More">
        <BalanceRow />
        <NavigationRow
          icon={Thermometer}
          label="Readings log"
          onPress={() => router.navigate(getJobUrl(jobId, 'readings'))}
        />
        <NavigationRow
          icon={FileArchive}
          label="Export evidence"
          detail="Originals and seals, for a lawyer or adjuster"
          onPress={() => router.navigate(getJobUrl(jobId, 'evidence'))}
        />
        <NavigationRow
          icon={Smartphone}
          label={t('Send job to another phone')}
          detail={t('A second phone can add to it and send it back')}
          onPress={() => router.navigate(getJobUrl(jobId, 'transfer'))}
        />
        <NavigationRow
          icon={Trash}
          color="danger"
          label="Delete job"
          onPress={() => setIsConfirmingDeletion(true)}
        />
      </Section>
      {isConfirmingDeletion && (
        <DeleteJobDialog
          jobId={jobId}
          record={record}
          onCancel={() => setIsConfirmingDeletion(false)}
        />
      )}
    </Screen>
  );
}
