import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ConfirmActionDialog } from '../../common/async/ConfirmActionDialog';
import { useAsyncAction } from '../../common/async/useAsyncAction';
import { JobBackupNotice } from '../../common/backup/JobBackupNotice';
import type { JobRecord } from '../../domain/job/jobRecord';
import type { EntryListName } from '../../domain/job/recordEntries';
import { defineMessage, type Message, type Translator } from '../../domain/text/translation';
import { useAppDispatch } from '../../store/hooks';
import { deleteJob } from '../../store/jobThunks';
import { useTranslator } from '../../ui/LocaleContext';
import { Text } from '../../ui/Text';

const COUNT_MESSAGES: [EntryListName, Message<'count'>][] = [
  ['photos', defineMessage('{count, plural, one {# photo} other {# photos}}')],
  ['readings', defineMessage('{count, plural, one {# reading} other {# readings}}')],
  ['changeOrders', defineMessage('{count, plural, one {# change order} other {# change orders}}')],
  ['signatures', defineMessage('{count, plural, one {# signature} other {# signatures}}')],
  ['certificates', defineMessage('{count, plural, one {# certificate} other {# certificates}}')],
  ['payments', defineMessage('{count, plural, one {# payment} other {# payments}}')],
];

interface DeleteJobDialogProps {
  jobId: string;
  /** Null when the record is unreadable. */
  record: JobRecord | null;
  onCancel: () => void;
}

function describeDeletion(record: JobRecord | null, t: Translator): string {
  if (!record) return t('This permanently deletes the job with all its photos and documents.');
  const contents = COUNT_MESSAGES.filter(([listName]) => record[listName].length > 0)
    .map(([listName, message]) => t(message, { count: record[listName].length }))
    .join(', ');
  return contents === ''
    ? t('This permanently deletes the job.')
    : t('This permanently deletes the job and everything in it: {contents}.', { contents });
}

export function DeleteJobDialog({ jobId, record, onCancel }: DeleteJobDialogProps): ReactNode {
  const t = useTranslator();
  const dispatch = useAppDispatch();
  const deletion = useAsyncAction(async () => {
    await dispatch(deleteJob(jobId));
    router.dismissTo('/');
  }, t('The job could not be deleted. Try again.'));

  function openBackupScreen(): void {
    onCancel();
    router.navigate('/settings/backup');
  }

  return (
    <ConfirmActionDialog
      title={t('Delete this job?')}
      message={describeDeletion(record, t)}
      confirmLabel={t('Delete permanently')}
      action={deletion}
      onCancel={onCancel}
    >
      {record && record.signatures.length > 0 && (
        <Text>
          {t(
            'Without it, this phone can no longer show what the client signed or verify its certificates.',
          )}
        </Text>
      )}
      <JobBackupNotice jobId={jobId} onBackUp={openBackupScreen} />
    </ConfirmActionDialog>
  );
}
