import { useCallback } from 'react';

import type { TaskMonitor } from '../../services/TaskMonitor';
import type { AppThunk } from '../../store/createAppStore';
import { useAppDispatch } from '../../store/hooks';
import { type AsyncValue, useAsyncValue } from '../async/useAsyncValue';
import { useTaskMonitor } from '../async/useTaskMonitor';
import type { PrintableDocument } from './PrintableDocument';

export type DocumentTask<Value> = AsyncValue<Value> & { fraction: number };

/**
 * Runs `previewDocument` or `printDocument` on `printable`, which must be memoized, and stops it
 * when the component unmounts.
 */
export function useDocumentTask<Value>(
  createThunk: (printable: PrintableDocument, monitor: TaskMonitor) => AppThunk<Promise<Value>>,
  printable: PrintableDocument,
): DocumentTask<Value> {
  const dispatch = useAppDispatch();
  const { fraction, createMonitor } = useTaskMonitor();
  const result = useAsyncValue(
    useCallback(
      () => dispatch(createThunk(printable, createMonitor())),
      [dispatch, createThunk, printable, createMonitor],
    ),
  );
  return { ...result, fraction };
}
