import FileArchive from 'lucide-react-native/icons/file-archive';
import type { ReactNode } from 'react';

import { useJobRecord } from '../../common/job/JobRecordContext';
import { formatByteCount } from '../../domain/text/byteCountText';
import { Button } from '../../ui/Button';
import { DetailList } from '../../ui/DetailList';
import { EmptyState } from '../../ui/EmptyState';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { estimateArchiveByteCount } from './archive/archiveFiles';
import { EvidenceHeader } from './EvidenceHeader';

export function ContentsStep({ onCreate }: { onCreate: () => void }): ReactNode {
  const record = useJobRecord();
  const counts = [
    { label: 'Original photos', count: record.photos.length },
    { label: 'Readings', count: record.readings.length },
    { label: 'Change orders', count: record.changeOrders.length },
    { label: 'Signatures', count: record.signatures.length },
    { label: 'Certificates', count: record.certificates.length },
  ];

  if (counts.every(({ count }) => count === 0)) {
    return (
      <Screen header={<EvidenceHeader />}>
        <EmptyState
          icon={FileArchive}
          title="Nothing to export yet"
          message="Go back to the job and add a photo, a reading or an unexpected item."
        />
      </Screen>
    );
  }
  return (
    <Screen
      header={<EvidenceHeader />}
      footer={<Button variant="primary" icon={FileArchive} label="Create ZIP" onPress={onCreate} />}
    >
      <Text>
        One ZIP file that a lawyer or adjuster can check without this app. Your private notes are
        left out.
      </Text>
      <Notice
        tone="warning"
        title="It is not encrypted"
        message="Anyone who gets it can see the photos, locations, prices and signatures."
      />
      <Section title="What it holds">
        <DetailList
          details={[
            ...counts.map(({ label, count }) => ({ label, value: String(count) })),
            { label: 'Size', value: `About ${formatByteCount(estimateArchiveByteCount(record))}` },
          ]}
        />
      </Section>
      <Text color="textSecondary">It also has the seals and the steps to check them.</Text>
    </Screen>
  );
}
