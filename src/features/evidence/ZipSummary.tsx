import type { ReactNode } from 'react';

import { formatByteCount } from '../../domain/text/byteCountText';
import { Card } from '../../ui/Card';
import { DetailList } from '../../ui/DetailList';
import { List } from '../../ui/List';
import { useTranslator } from '../../ui/LocaleContext';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { FAULT_DESCRIPTIONS } from './archive/FileFault';
import type { EvidenceZip } from './evidenceThunks';

export function ZipSummary({ zip }: { zip: EvidenceZip }): ReactNode {
  const t = useTranslator();
  const { fileName, byteCount, faults } = zip;
  const title = t('The ZIP is ready');
  useAnnouncement(title);
  return (
    <List
      items={faults}
      getKey={({ path }) => path}
      renderItem={({ path, reason }) => (
        <Card>
          <Text variant="code">{path}</Text>
          <Text color="danger">{t(FAULT_DESCRIPTIONS[reason])}</Text>
        </Card>
      )}
      header={
        <>
          <Text role="heading" variant="title">
            {title}
          </Text>
          {faults.length > 0 && (
            <Notice
              tone="danger"
              title={t('{count, plural, one {# damaged file} other {# damaged files}}', {
                count: faults.length,
              })}
              message={t(
                'Everything else was exported. Damaged files are listed below and in the ZIP. Restoring a backup may repair them.',
              )}
            />
          )}
          <DetailList
            details={[
              { label: t('File'), value: fileName },
              { label: t('Size'), value: formatByteCount(byteCount) },
            ]}
          />
          <Text color="textSecondary">
            {t(
              'It is not encrypted, so the app deletes its copy after a few minutes, or when you next open the app. Share or save it now.',
            )}
          </Text>
        </>
      }
    />
  );
}
