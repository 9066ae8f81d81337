import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { type ReactNode, useCallback } from 'react';
import { TaskProgressBar } from '../../common/async/TaskProgressBar';
import { useAsyncAction } from '../../common/async/useAsyncAction';
import { useAsyncValue } from '../../common/async/useAsyncValue';
import { useTaskMonitor } from '../../common/async/useTaskMonitor';
import { navigateBack } from '../../common/navigation/routes';
import { getUserMessage } from '../../domain/errors';
import { useAppDispatch } from '../../store/hooks';
import { Button } from '../../ui/Button';
import { Header } from '../../ui/Header';
import { useLocale, useTranslator } from '../../ui/LocaleContext';
import { NavigationRow } from '../../ui/NavigationRow';
import { ErrorNotice, Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import {
  type BookkeepingExport,
  type CsvFile,
  exportBookkeeping,
  shareCsvFile,
} from './bookkeepingThunks';

function ExportedFiles({ files, damagedJobCount }: BookkeepingExport): ReactNode {
  const t = useTranslator();
  const dispatch = useAppDispatch();
  const share = useAsyncAction(
    (file: CsvFile) => dispatch(shareCsvFile(file)),
    t('The file could not be shared. Try again.'),
  );

  return (
    <>
      {damagedJobCount > 0 && (
        <Notice
          tone="warning"
          message={t(
            '{count, plural, one {# job} other {# jobs}} could not be read in full, so these files are incomplete. Restoring a backup can repair that.',
            { count: damagedJobCount },
          )}
        />
      )}
      <Section title={t('Choose a file to share')}>
        {files.map((file) => (
          <NavigationRow
            key={file.title}
            icon={FileSpreadsheet}
            label={file.title}
            onPress={() => share.runAction(file)}
          />
        ))}
      </Section>
      <ErrorNotice message={share.errorMessage} />
    </>
  );
}

export function BookkeepingScreen(): ReactNode {
  const t = useTranslator();
  const locale = useLocale();
  const dispatch = useAppDispatch();
  const { fraction, createMonitor } = useTaskMonitor();
  const load = useAsyncValue(
    useCallback(
      () => dispatch(exportBookkeeping(locale, createMonitor())),
      [dispatch, locale, createMonitor],
    ),
  );

  return (
    <Screen header={<Header title={t('Export for a bookkeeper')} onBack={navigateBack} />}>
      <Text>
        {t(
          'Every job, change order and payment, as CSV files that open in a spreadsheet. The files are not encrypted.',
        )}
      </Text>
      {load.status === 'loading' && (
        <TaskProgressBar label={t('Reading your jobs')} fraction={fraction} />
      )}
      {load.status === 'loaded' && <ExportedFiles {...load.value} />}
      {load.status === 'failed' && (
        <Notice
          tone="danger"
          message={getUserMessage(load.error, t('The files could not be made.'))}
        >
          <Button label={t('Try again')} onPress={load.retryLoad} />
        </Notice>
      )}
    </Screen>
  );
}
