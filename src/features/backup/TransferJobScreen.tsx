import type { ReactNode } from 'react';
import { ActionScreen } from '../../common/async/ActionScreen';
import { useAsyncAction } from '../../common/async/useAsyncAction';
import { useSchemaForm } from '../../common/forms/useSchemaForm';
import { useJobRecord } from '../../common/job/JobRecordContext';
import { createPassphraseKey } from '../../crypto/passphraseKey';
import { useServices } from '../../services/ServicesContext';
import { useAppDispatch } from '../../store/hooks';
import { confirmOwner } from '../../store/lockThunks';
import { useTranslator } from '../../ui/LocaleContext';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { checkPassphrase, transferJob } from './backupThunks';
import { ExportReportStep } from './ExportReportStep';
import { NewPassphraseFields } from './NewPassphraseFields';
import { newPassphraseSchema } from './passphraseSchemas';
import { useExportTask } from './useExportTask';

export function TransferJobScreen(): ReactNode {
  const t = useTranslator();
  const dispatch = useAppDispatch();
  const services = useServices();
  const { job } = useJobRecord();
  const title = t('Send to another phone');
  const form = useSchemaForm(newPassphraseSchema, { passphrase: '', confirmation: '' });
  const { runExport, progressScreen, report } = useExportTask(title);
  const transfer = useAsyncAction(
    form.handleSubmit(async ({ passphrase }) => {
      if (!(await dispatch(confirmOwner(t('Send this job to another phone'))))) return;
      if (await dispatch(checkPassphrase(passphrase))) {
        form.setError('passphrase', {
          message: t('This one opens your whole backup. Choose another.'),
        });
        return;
      }
      const key = await createPassphraseKey(services, passphrase);
      await runExport((sharePart, monitor) =>
        dispatch(transferJob(job.id, { key, sharePart }, monitor)),
      );
    }),
    t('The job could not be sent. Try again.'),
  );

  if (report) {
    const result = {
      title: t('Job shared'),
      message: t(
        'On the other phone, save the files, then tap Settings, "Restore a backup" and "Choose files".',
      ),
    };
    return <ExportReportStep title={title} result={result} report={report} />;
  }
  return (
    progressScreen ?? (
      <ActionScreen title={title} actionLabel={t('Share job')} action={transfer}>
        <Text>
          {t(
            'The other phone can add to this job and send it back, and the work of both is merged. Tell its user the passphrase that you choose here.',
          )}
        </Text>
        <NewPassphraseFields control={form.control} />
        <Notice
          tone="info"
          message={t(
            'The whole job is sent, with its prices and private notes. Your signing key, settings and other jobs are not.',
          )}
        />
      </ActionScreen>
    )
  );
}
