import type { StampOptions } from '../../domain/photo/stampText';
import { collectInvalidReadingIds } from '../../domain/reading/reading';
import { useJobRecord } from '../job/JobRecordContext';
import { useDisplayFormat } from '../locale/localeHooks';

/** Returns what `listStampRows` needs to show a stamp of the current job. */
export function useStampOptions(): StampOptions {
  const { readings } = useJobRecord();
  return { ...useDisplayFormat(), invalidReadingIds: collectInvalidReadingIds(readings) };
}
