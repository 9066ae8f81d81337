import type { ReactNode } from 'react';

import { formatByteCount } from '../../domain/text/byteCountText';
import { formatCount } from '../../domain/text/countText';
import { DetailList } from '../../ui/DetailList';
import { Notice } from '../../ui/Notice';
import { useAnnouncement } from '../../ui/useAnnouncement';
import type { ExportedBackup } from './backupThunks';
import { ReportList } from './ReportList';

const STATUS_NOTICES = {
  unsaved: {
    tone: 'info',
    title: 'Checked, but not saved yet',
    message: 'Choose a folder that will outlast this phone, such as one on a USB drive.',
  },
  saving: {
    tone: 'info',
    title: 'Saving the backup',
    message: 'Keep the app open. A large file can take a few minutes to copy.',
  },
  saved: {
    tone: 'success',
    title: 'Backup saved',
    message: 'If the folder is on this phone, copy the file to a computer or a drive too.',
  },
} as const;

interface BackupSummaryProps {
  backup: ExportedBackup;
  status: keyof typeof STATUS_NOTICES;
}

export function BackupSummary({ backup, status }: BackupSummaryProps): ReactNode {
  const { file, byteCount, jobCount, omittedItems, excludedChangedJobCount } = backup;
  useAnnouncement(STATUS_NOTICES[status].title);
  return (
    <ReportList items={omittedItems}>
      <Notice {...STATUS_NOTICES[status]} />
      <DetailList
        details={[
          { label: 'Jobs', value: String(jobCount) },
          { label: 'Size', value: formatByteCount(byteCount) },
          { label: 'File', value: file.fileName },
        ]}
      />
      {excludedChangedJobCount > 0 && (
        <Notice
          tone="warning"
          title={`${formatCount(excludedChangedJobCount, 'job')} still to back up`}
          message="The date range left out changes that are in no full backup, so your last backup date stays as it was."
        />
      )}
      {omittedItems.length > 0 && (
        <Notice
          tone="danger"
          title={`${formatCount(omittedItems.length, 'item')} could not be read`}
          message="Everything else is in this backup. Keep your older backups: restoring one can repair what is listed below."
        />
      )}
    </ReportList>
  );
}
