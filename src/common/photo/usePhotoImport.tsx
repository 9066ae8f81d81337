import { type ReactNode, useState } from 'react';

import { getUserMessage } from '../../domain/errors';
import type { TaskMonitor } from '../../services/TaskMonitor';
import type { AppThunk } from '../../store/createAppStore';
import { useAppDispatch } from '../../store/hooks';
import {
  importPendingPhotos,
  importPhotos,
  type ImportResult,
  type ImportTarget,
} from '../../store/importThunks';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { useTranslator } from '../../ui/LocaleContext';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { TaskProgressBar } from '../async/TaskProgressBar';
import { useAsyncAction } from '../async/useAsyncAction';
import { useTaskMonitor } from '../async/useTaskMonitor';

interface PhotoImport {
  startImport: (target: ImportTarget, maxPhotoCount: number) => void;
  /** Takes the result of `takeInterruptedTarget`, and opens no picker. */
  resumeImport: (target: ImportTarget) => void;
  /** Must be rendered. It shows the progress, and then the files that were not imported. */
  importDialog: ReactNode;
}

type ImportThunkFactory = (monitor: TaskMonitor) => AppThunk<Promise<ImportResult>>;

type ImportState =
  | { status: 'idle' | 'importing' }
  | { status: 'pickerFailed'; error: unknown }
  | { status: 'incomplete'; result: ImportResult };

function FailureList({ photoIds, failures }: ImportResult): ReactNode {
  const t = useTranslator();
  return (
    <>
      {photoIds.length > 0 && (
        <Text>
          {t('{count, plural, one {The other photo is saved.} other {The other # are saved.}}', {
            count: photoIds.length,
          })}
        </Text>
      )}
      {failures.map(({ fileName, reason }, index) => (
        <Notice key={index} tone="danger" title={fileName} message={reason} />
      ))}
    </>
  );
}

/** Imports from the photo library. `onImported` is called when at least one photo was stored. */
export function usePhotoImport(onImported?: (photoIds: string[]) => void): PhotoImport {
  const t = useTranslator();
  const dispatch = useAppDispatch();
  const { fraction, createMonitor, cancelTask } = useTaskMonitor();
  const [state, setState] = useState<ImportState>({ status: 'idle' });

  const { runAction } = useAsyncAction(async (createThunk: ImportThunkFactory) => {
    const { signal, onProgress } = createMonitor();
    // The dialog opens at the first report, because iOS cannot present it beside the picker.
    function showProgress(newFraction: number): void {
      setState({ status: 'importing' });
      onProgress(newFraction);
    }
    try {
      const monitor = { signal, onProgress: showProgress };
      const result = await dispatch(createThunk(monitor));
      setState(result.failures.length > 0 ? { status: 'incomplete', result } : { status: 'idle' });
      if (result.photoIds.length > 0) onImported?.(result.photoIds);
    } catch (error) {
      setState({ status: 'pickerFailed', error });
      throw error;
    }
  });

  function closeDialog(): void {
    setState({ status: 'idle' });
  }

  function renderDialog(): ReactNode {
    switch (state.status) {
      case 'idle':
        return null;
      case 'importing':
        return (
          <Dialog title={t('Importing photos')} onClose={cancelTask}>
            <TaskProgressBar label={t('Sealing and saving…')} fraction={fraction} />
            <Button label={t('Stop')} onPress={cancelTask} />
          </Dialog>
        );
      case 'pickerFailed':
        return (
          <Dialog title={t('Nothing was imported')} onClose={closeDialog}>
            <Text>
              {getUserMessage(
                state.error,
                t(
                  'The photo library did not hand over the photos. A photo that is only in the cloud has to be downloaded first.',
                ),
              )}
            </Text>
            <Button label={t('Close')} onPress={closeDialog} />
          </Dialog>
        );
      case 'incomplete':
        return (
          <Dialog
            title={t(
              '{count, plural, one {# photo was not imported} other {# photos were not imported}}',
              {
                count: state.result.failures.length,
              },
            )}
            onClose={closeDialog}
          >
            <FailureList {...state.result} />
            <Button label={t('Close')} onPress={closeDialog} />
          </Dialog>
        );
    }
  }

  return {
    startImport: (target, maxPhotoCount) =>
      runAction((monitor) => importPhotos(target, maxPhotoCount, monitor)),
    resumeImport: (target) => runAction((monitor) => importPendingPhotos(target, monitor)),
    importDialog: renderDialog(),
  };
}
