import { round } from 'es-toolkit';
import { useCallback, useEffect, useRef, useState } from 'react';

import type { TaskMonitor } from '../../services/TaskMonitor';

interface TaskProgress {
  /** Of the latest task, 0 to 1. */
  fraction: number;
  /** Aborts the previous task. Its identity is stable. */
  createMonitor: () => Required<TaskMonitor>;
  cancelTask: () => void;
}

/** Follows one task at a time, and aborts it when the component unmounts. */
export function useTaskMonitor(): TaskProgress {
  const [fraction, setFraction] = useState(0);
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  const createMonitor = useCallback((): Required<TaskMonitor> => {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    setFraction(0);
    return {
      signal: controllerRef.current.signal,
      // Rounding limits a task to 100 renders, however many steps it has.
      onProgress: (exactFraction) => setFraction(round(exactFraction, 2)),
    };
  }, []);
  return { fraction, createMonitor, cancelTask: () => controllerRef.current?.abort() };
}
