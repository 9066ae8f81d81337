import { createFileName } from '../../domain/text/fileName';
import { getTranslator } from '../../domain/text/translation';
import { getToday } from '../../services/systemClock';
import { reportProgress, type TaskMonitor } from '../../services/TaskMonitor';
import { writeAttachment } from '../../store/attachmentThunks';
import type { AppThunk } from '../../store/createAppStore';
import { selectJobSummaries, selectUnreadableJobIds } from '../../store/jobListSlice';
import { createChangeOrdersTable, createJobsTable, createPaymentsTable } from './bookkeepingTables';

export interface CsvFile {
  title: string;
  text: string;
}

export interface BookkeepingExport {
  files: CsvFile[];
  /** Jobs that are left out, or included without their last change. */
  damagedJobCount: number;
}

/** Formats every job, archived ones included, as three CSV texts. */
export function exportBookkeeping(
  locale: string,
  monitor: TaskMonitor = {},
): AppThunk<Promise<BookkeepingExport>> {
  return async (_dispatch, getState, { services, storage }) => {
    const t = getTranslator(locale);
    const tables = [
      createJobsTable(t, services.clock),
      createChangeOrdersTable(t),
      createPaymentsTable(t),
    ];
    const outputs = tables.map((table) => ({ table, lines: [table.headingLine] }));
    // The queue makes this wait for the index repair that follows a launch.
    const state = await storage.enqueueTask(() => Promise.resolve(getState()));
    const summaries = selectJobSummaries(state);
    let damagedJobCount = selectUnreadableJobIds(state).length;

    for (const [index, { id }] of summaries.entries()) {
      await reportProgress(monitor, index / summaries.length);
      const storedJob = await storage
        .enqueueTask(() => storage.unlocked.jobs.readJob(id))
        .catch(() => null);
      if (!storedJob || storedJob.isFallback) damagedJobCount += 1;
      if (!storedJob) continue;
      for (const { table, lines } of outputs) lines.push(table.formatLines(storedJob.record));
    }
    const files = outputs.map(({ table, lines }) => ({ title: table.title, text: lines.join('') }));
    return { files, damagedJobCount };
  };
}

export function shareCsvFile({ title, text }: CsvFile): AppThunk {
  return async (dispatch, _getState, { services: { clock, codecs, sharing } }) => {
    const fileName = createFileName([title, getToday(clock)], 'csv');
    const bytes = codecs.convertToBytes(text, 'utf8');
    await sharing.openShareSheet(
      await dispatch(writeAttachment({ fileName, mimeType: 'text/csv', bytes })),
    );
  };
}
