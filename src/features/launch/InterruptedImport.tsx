import { router } from 'expo-router';
import { type ReactNode, useCallback, useEffect, useEffectEvent } from 'react';
import { useAsyncValue } from '../../common/async/useAsyncValue';
import { getJobUrl } from '../../common/navigation/routes';
import { usePhotoImport } from '../../common/photo/usePhotoImport';
import { useAppDispatch } from '../../store/hooks';
import { type ImportTarget, takeInterruptedTarget } from '../../store/importThunks';

function ResumedImport({ target }: { target: ImportTarget }): ReactNode {
  const { resumeImport, importDialog } = usePhotoImport(() => router.push(getJobUrl(target.jobId)));
  const startResumedImport = useEffectEvent(resumeImport);
  useEffect(() => startResumedImport(target), [target]);
  return importDialog;
}

/** Finishes an import whose picker was open when the OS ended the app, or says that it was lost. */
export function InterruptedImport(): ReactNode {
  const dispatch = useAppDispatch();
  const target = useAsyncValue(useCallback(() => dispatch(takeInterruptedTarget()), [dispatch]));
  return target.status === 'loaded' && target.value && <ResumedImport target={target.value} />;
}
