import type { ReactNode } from 'react';
import type { OpenedBackup } from '../../storage/backup/openBackup';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { DetailList } from '../../ui/DetailList';
import { useTranslator } from '../../ui/LocaleContext';
import { Notice } from '../../ui/Notice';
import type { LockedDataCheck } from './lockedDataThunks';

interface LockedDataDialogProps {
  backup: OpenedBackup;
  check: LockedDataCheck;
  onConfirm: () => void;
  onCancel: () => void;
}

export function LockedDataDialog({
  backup,
  check,
  onConfirm,
  onCancel,
}: LockedDataDialogProps): ReactNode {
  const t = useTranslator();
  const faultCounts = [
    { label: t('Locked jobs that will not come back'), count: check.lostJobCount },
    { label: t('Photo and PDF files that the backup lacks'), count: check.lostFileCount },
    { label: t('Damaged items in the backup'), count: check.damagedEntryCount },
    {
      label: t('Missing backup files'),
      count: Math.max(backup.missingPartNumbers.length, backup.unreadablePartCount),
    },
  ].filter(({ count }) => count > 0);
  return (
    <ConfirmDialog
      title={t('Replace the locked jobs?')}
      message={t(
        'This deletes {count, plural, one {the locked job} other {the # locked jobs}} on this phone, then restores the backup. Work done after the backup is not in it.',
        { count: check.lockedJobCount },
      )}
      confirmLabel={t('Replace with the backup')}
      onConfirm={onConfirm}
      onCancel={onCancel}
    >
      {faultCounts.length === 0 ? (
        <Notice
          tone="success"
          message={t('The backup passed its check, and has every locked job.')}
        />
      ) : (
        <DetailList
          details={faultCounts.map(({ label, count }) => ({
            label,
            value: String(count),
            isWarning: true,
          }))}
        />
      )}
    </ConfirmDialog>
  );
}
