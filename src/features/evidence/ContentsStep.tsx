import FileArchive from 'lucide-react-native/icons/file-archive';
import type { ReactNode } from 'react';

import { useJobRecord } from '../../common/job/JobRecordContext';
import { formatByteCount } from '../../domain/text/byteCountText';
import { Button } from '../../ui/Button';
import { DetailList } from '../../ui/DetailList';
import { EmptyState } from '../../ui/EmptyState';
import { useTranslator } from '../../ui/LocaleContext';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { estimateArchiveByteCount } from './archive/archiveFiles';
import { EvidenceHeader } from './EvidenceHeader';

export function ContentsStep({ onCreate }: { onCreate: () => void }): ReactNode {
  const t = useTranslator();
  const record = useJobRecord();
  const counts = [
    { label: t('Original photos'), count: record.photos.length },
    { label: t('Readings'), count: record.readings.length },
    { label: t('Change orders'), count: record.changeOrders.length },
    { label: t('Signatures'), count: record.signatures.length },
    { label: t('Signed pages and screenshots'), count: record.attachments.length },
    { label: t('Certificates'), count: record.certificates.length },
  ];

  if (counts.every(({ count }) => count === 0)) {
    return (
      <Screen header={<EvidenceHeader />}>
        <EmptyState
          icon={FileArchive}
          title={t('Nothing to export yet')}
          message={t('Go back to the job and add a photo, a reading or an unexpected item.')}
        />
      </Screen>
    );
  }
  return (
    <Screen
      header={<EvidenceHeader />}
      footer={
        <Button variant="primary" icon={FileArchive} label={t('Create ZIP')} onPress={onCreate} />
      }
    >
      <Text>
        {t(
          'One ZIP file that a lawyer or adjuster can check without this app. Your private notes are left out.',
        )}
      </Text>
      <Notice
        tone="warning"
        title={t('It is not encrypted')}
        message={t('Anyone who gets it can see the photos, locations, prices and signatures.')}
      />
      <Section title={t('What it holds')}>
        <DetailList
          details={[
            ...counts.map(({ label, count }) => ({ label, value: String(count) })),
            {
              label: t('Size'),
              value: t('About {size}', { size: formatByteCount(estimateArchiveByteCount(record)) }),
            },
          ]}
        />
      </Section>
      <Text color="textSecondary">{t('It also has the seals and the steps to check them.')}</Text>
    </Screen>
  );
}
