import { router } from 'expo-router';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type { ReactNode } from 'react';
import { IssuedCertificateNotices } from '../../../common/certificate/CertificateNotices';
import { useJobRecord } from '../../../common/job/JobRecordContext';
import { getJobUrl } from '../../../common/navigation/routes';
import { BalanceRow } from '../../../common/payment/BalanceRow';
import { MissingDetailsOffer } from '../../../common/profile/MissingDetailsOffer';
import { listChangedParts } from '../../../domain/certificate/certificateChanges';
import { listCompletePairs } from '../../../domain/certificate/certificatePhotos';
import { findLatestCertificate } from '../../../domain/certificate/certificateVersions';
import { listSigningCopies } from '../../../domain/certificate/signingCopies';
import { Button } from '../../../ui/Button';
import { useTranslator } from '../../../ui/LocaleContext';
import { NavigationRow } from '../../../ui/NavigationRow';
import { Screen } from '../../../ui/Screen';
import { Section } from '../../../ui/Section';
import { ExcludedChangeOrdersNotice } from '../ExcludedChangeOrdersNotice';
import { CertificateOutline } from './CertificateOutline';
import { CompletionCard } from './CompletionCard';
import { IssuedVersionList } from './IssuedVersionList';
import { MissingPairNotice } from './MissingPairNotice';
import { SigningCopyList } from './SigningCopyList';
import { listTabActions, type TabAction } from './tabActions';

function MainActionButton({ icon, label, url }: TabAction): ReactNode {
  const t = useTranslator();

  function openRoute(): void {
    if (url) router.navigate(url);
  }

  return (
    <Button variant="primary" icon={icon} label={t(label)} isDisabled={!url} onPress={openRoute} />
  );
}

function MoreSection({ actions }: { actions: readonly TabAction[] }): ReactNode {
  const t = useTranslator();
  const { job } = useJobRecord();

  return (
    <Section title={t('More')}>
      {actions.map(
        ({ icon, label, detail, url }) =>
          url && (
            <NavigationRow
              key={t(label)}
              icon={icon}
              label={t(label)}
              detail={detail && t(detail)}
              onPress={() => router.navigate(url)}
            />
          ),
      )}
      <BalanceRow />
      <NavigationRow
        icon={ClipboardList}
        label={t('Job report')}
        detail={t('Photos, readings and change orders. Needs no signature.')}
        onPress={() => router.navigate(getJobUrl(job.id, 'report'))}
      />
    </Section>
  );
}

export function CertificateTab(): ReactNode {
  const t = useTranslator();
  const record = useJobRecord();
  const latestCertificate = findLatestCertificate(record);
  const signingCopies = listSigningCopies(record);
  const currentCopy = signingCopies.findLast(
    ({ content }) => listChangedParts(record, content).length === 0,
  );
  const [mainAction, ...otherActions] = listTabActions(record, currentCopy);
  const hasPair = listCompletePairs(record).length > 0;
  const isUnsigned = !latestCertificate && signingCopies.length === 0;

  return (
    <Screen footer={mainAction && <MainActionButton {...mainAction} />}>
      {isUnsigned && !hasPair && <MissingPairNotice />}
      {latestCertificate && (
        <IssuedCertificateNotices record={record} certificate={latestCertificate} />
      )}
      <SigningCopyList signingCopies={signingCopies} mainCopy={currentCopy} />
      <CompletionCard />
      {isUnsigned && <MissingDetailsOffer />}
      <ExcludedChangeOrdersNotice>
        <Button
          label={t('Review change orders')}
          onPress={() => router.navigate(getJobUrl(record.job.id, 'unexpected'))}
        />
      </ExcludedChangeOrdersNotice>
      {isUnsigned && hasPair && <CertificateOutline />}
      {latestCertificate && <IssuedVersionList />}
      <MoreSection actions={otherActions} />
    </Screen>
  );
}
