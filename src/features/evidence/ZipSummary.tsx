import type { ReactNode } from 'react';

import { formatByteCount } from '../../domain/text/byteCountText';
import { formatCount } from '../../domain/text/countText';
import { Card } from '../../ui/Card';
import { DetailList } from '../../ui/DetailList';
import { List } from '../../ui/List';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { FAULT_DESCRIPTIONS } from './archive/FileFault';
import type { EvidenceZip } from './evidenceThunks';

const TITLE = 'The ZIP is ready';

export function ZipSummary({ zip }: { zip: EvidenceZip }): ReactNode {
  const { fileName, byteCount, faults } = zip;
  useAnnouncement(TITLE);
  return (
    <List
      items={faults}
      getKey={({ path }) => path}
      renderItem={({ path, reason }) => (
        <Card>
          <Text variant="code">{path}</Text>
          <Text color="danger">{FAULT_DESCRIPTIONS[reason]}</Text>
        </Card>
      )}
      header={
        <>
          <Text role="heading" variant="title">
            {TITLE}
          </Text>
          {faults.length > 0 && (
            <Notice
              tone="danger"
              title={formatCount(faults.length, 'damaged file')}
              message="Everything else was exported. Damaged files are listed below and in the ZIP. Restoring a backup may repair them."
            />
          )}
          <DetailList
            details={[
              { label: 'File', value: fileName },
              { label: 'Size', value: formatByteCount(byteCount) },
            ]}
          />
          <Text color="textSecondary">
            It is not encrypted, so the app deletes its copy after a few minutes, or when you next
            open the app. Share or save it now.
          </Text>
        </>
      }
    />
  );
}
