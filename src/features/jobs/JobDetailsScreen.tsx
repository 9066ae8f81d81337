import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import FileArchive from 'lucide-react-native/icons/file-archive';
import Pencil from 'lucide-react-native/icons/pencil';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Thermometer from 'lucide-react-native/icons/thermometer';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';

import { useAsyncAction } from '../../common/async/useAsyncAction';
import { useJobRecord } from '../../common/job/JobRecordContext';
import { JobStatusChip } from '../../common/job/JobStatusChip';
import { getJobUrl, navigateBack } from '../../common/navigation/routes';
import { BalanceRow } from '../../common/payment/BalanceRow';
import { AUTHORIZED_TOTAL_LABEL } from '../../documents/parts/totals';
import { sumAuthorizedMinor } from '../../domain/changeOrder/changeOrderCosts';
import type { Job } from '../../domain/job/job';
import type { JobRecord } from '../../domain/job/jobRecord';
import { formatMoney } from '../../domain/money/money';
import { TRADE_LABELS } from '../../domain/profile/trade';
import { LANGUAGE_NAMES } from '../../domain/text/language';
import { getTranslator } from '../../domain/text/translation';
import { useAppDispatch } from '../../store/hooks';
import { updateJob } from '../../store/jobThunks';
import { Button } from '../../ui/Button';
import { type Detail, DetailList } from '../../ui/DetailList';
import { Header } from '../../ui/Header';
import { useLocale, useTranslator } from '../../ui/LocaleContext';
import { NavigationRow } from '../../ui/NavigationRow';
import { ErrorNotice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { ClientContactRows } from './ClientContactRows';
import { DeleteJobDialog } from './DeleteJobDialog';

function listJobDetails({ job, changeOrders }: JobRecord, locale: string): Detail[] {
  const t = getTranslator(locale);
  const formatAmount = (amountMinor: number | null): string =>
    amountMinor === null ? '' : formatMoney(amountMinor, job.currency, locale);
  return [
    { label: t('Client'), value: job.clientName },
    { label: t('Job'), value: job.title },
    { label: t('Site'), value: job.siteLabel },
    { label: t('Trade'), value: t(TRADE_LABELS[job.trade]) },
    { label: t('Client language'), value: LANGUAGE_NAMES[job.clientLanguage] },
    { label: t('Reference'), value: job.reference },
    { label: t('Original price'), value: formatAmount(job.originalPriceMinor) },
    { label: t(AUTHORIZED_TOTAL_LABEL), value: formatAmount(sumAuthorizedMinor(changeOrders)) },
    { label: t('Private notes'), value: job.notes },
  ].filter(({ value }) => value !== '');
}

function ArchiveRow({ job: { id, isArchived } }: { job: Job }): ReactNode {
  const t = useTranslator();
  const dispatch = useAppDispatch();
  const toggle = useAsyncAction(async () => {
    await dispatch(updateJob(id, { isArchived: !isArchived }));
    if (!isArchived) router.dismissTo('/');
  });
  return (
    <>
      <NavigationRow
        icon={Archive}
        label={isArchived ? t('Move back to Jobs') : t('Archive job')}
        detail={t('Archived jobs leave the list. Search still finds them.')}
        onPress={toggle.runAction}
      />
      <ErrorNotice message={toggle.errorMessage} />
    </>
  );
}

export function JobDetailsScreen(): ReactNode {
  const t = useTranslator();
  const record = useJobRecord();
  const locale = useLocale();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const jobId = record.job.id;
  return (
    <Screen
      header={<Header title={t('Job details')} onBack={navigateBack} />}
      footer={
        <Button
          variant="primary"
          icon={Pencil}
          label={t('Edit job')}
          onPress={() => router.navigate(getJobUrl(jobId, 'edit'))}
        />
      }
    >
      <ClientContactRows job={record.job} />
      <JobStatusChip status={record.job.status} />
      <DetailList details={listJobDetails(record, locale)} />
      <Section title={t('More')}>
        <BalanceRow />
        <NavigationRow
          icon={Thermometer}
          label={t('Readings log')}
          onPress={() => router.navigate(getJobUrl(jobId, 'readings'))}
        />
        <NavigationRow
          icon={FileArchive}
          label={t('Export evidence')}
          detail={t('Originals and seals, for a lawyer or adjuster')}
          onPress={() => router.navigate(getJobUrl(jobId, 'evidence'))}
        />
        <NavigationRow
          icon={Smartphone}
          label={t('Send job to another phone')}
          detail={t('A second phone can add to it and send it back')}
          onPress={() => router.navigate(getJobUrl(jobId, 'transfer'))}
        />
        <ArchiveRow job={record.job} />
        <NavigationRow
          icon={Trash}
          color="danger"
          label={t('Delete job')}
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
