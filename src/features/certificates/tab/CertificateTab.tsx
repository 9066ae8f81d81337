import { router } from 'expo-router';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import FileBadge from 'lucide-react-native/icons/file-badge';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Send from 'lucide-react-native/icons/send';
import { type ReactNode, useMemo } from 'react';

import { useJobRecord } from '../../../common/job/JobRecordContext';
import { getCertificateUrl } from '../../../common/navigation/certificateUrls';
import { getJobUrl, type JobSubpath } from '../../../common/navigation/routes';
import { BalanceRow } from '../../../common/payment/BalanceRow';
import { listChangedParts } from '../../../domain/certificate/certificateChanges';
import { listCompletePairs } from '../../../domain/certificate/certificatePhotos';
import { Button } from '../../../ui/Button';
import { NavigationRow } from '../../../ui/NavigationRow';
import { Screen } from '../../../ui/Screen';
import { Section } from '../../../ui/Section';
import { ExcludedChangeOrdersNotice } from '../ExcludedChangeOrdersNotice';
import { CertificateOutline } from './CertificateOutline';
import { CompletionCard } from './CompletionCard';
import { IssuedVersionList } from './IssuedVersionList';
import { JobChangedNotice } from './JobChangedNotice';
import { MissingPairNotice } from './MissingPairNotice';

export function CertificateTab(): ReactNode {
  const record = useJobRecord();
  const latest = record.certificates.at(-1);
  const changedParts = useMemo(
    () => (latest ? listChangedParts(record, latest.payload.content) : []),
    [record, latest],
  );
  const isUpToDate = latest !== undefined && changedParts.length === 0;
  const hasPair = listCompletePairs(record).length > 0;
  const openRoute = (subpath: JobSubpath): void =>
    router.navigate(getJobUrl(record.job.id, subpath));

  const footer = isUpToDate ? (
    <Button
      variant="primary"
      icon={Send}
      label="Send certificate"
      onPress={() => router.navigate(getCertificateUrl(record.job.id, latest.id))}
    />
  ) : (
    <Button
      variant="primary"
      icon={latest ? RefreshCw : FileBadge}
      label={latest ? 'Re-issue certificate' : 'Generate certificate'}
      isDisabled={!hasPair}
      onPress={() => openRoute('certificate')}
    />
  );

  return (
    <Screen footer={footer}>
      {!hasPair && <MissingPairNotice />}
      <CompletionCard />
      <JobChangedNotice version={record.certificates.length} changedParts={changedParts} />
      <ExcludedChangeOrdersNotice>
        <Button label="Review change orders" onPress={() => openRoute('unexpected')} />
      </ExcludedChangeOrdersNotice>
      {hasPair && !latest && <CertificateOutline />}
      {latest && <IssuedVersionList />}
      <Section title="More">
        <BalanceRow />
        <NavigationRow
          icon={ClipboardList}
          label="Job report"
          detail="Every photo, reading and change order. Needs no signature."
          onPress={() => openRoute('report')}
        />
        {isUpToDate && (
          <NavigationRow
            icon={RefreshCw}
            label="Re-issue certificate"
            detail="Makes the next version, with new signatures."
            onPress={() => openRoute('certificate')}
          />
        )}
      </Section>
    </Screen>
  );
}
