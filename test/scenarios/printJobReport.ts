import { printDocument, type PrintedDocument } from '../../src/common/printing/printDocument';
import { planReportVolumes, type ReportVolume } from '../../src/domain/report/reportVolumes';
import { createJobReport } from '../../src/features/reports/jobReport';
import { selectKeyFingerprint, selectProfile } from '../../src/store/sessionSlice';
import { type JobScenario } from './JobScenario';

/** Prints every volume of the default job report, and returns the first. */
export async function printJobReport(job: JobScenario): Promise<PrintedDocument> {
  const { store, services } = job;
  const record = await job.loadRecord();
  const state = store.getState();
  const printVolume = (volume: ReportVolume): Promise<PrintedDocument> =>
    store.dispatch(
      printDocument(
        createJobReport(
          record,
          selectProfile(state),
          selectKeyFingerprint(state),
          services.clock.getCurrentTime(),
          volume,
        ),
      ),
    );
  const [firstVolume, ...laterVolumes] = planReportVolumes(record);
  const printed = await printVolume(firstVolume);
  for (const volume of laterVolumes) await printVolume(volume);
  return printed;
}
