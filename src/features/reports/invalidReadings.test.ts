import { buildJobRecord } from '../../../test/builders/buildJob';
import { buildPhoto } from '../../../test/builders/buildPhoto';
import { buildProfile } from '../../../test/builders/buildProfile';
import { buildReading } from '../../../test/builders/buildReading';
import { KEY_FINGERPRINT } from '../../../test/builders/constants';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { saveFirstJob } from '../../../test/scenarios/JobScenario';
import { renderDocument } from '../../common/printing/renderDocument';
import { createReadingSnapshot } from '../../domain/reading/reading';
import { planReportVolumes } from '../../domain/report/reportVolumes';
import { createJobReport } from './jobReport';

async function renderReport(isInvalid: boolean) {
  const services = createFakeServices();
  const { store } = await saveFirstJob(services);
  const reading = buildReading({ surfaceC: -14, isInvalid });
  const photos = [buildPhoto({ reading: createReadingSnapshot(reading) })];
  const record = buildJobRecord({ readings: [reading], photos });
  const report = createJobReport(
    record,
    buildProfile(),
    KEY_FINGERPRINT,
    services.clock.getCurrentTime(),
    planReportVolumes(record)[0],
  );
  return store.dispatch(renderDocument(report, { photos: [] }));
}

it("prints a reading's warning in the stamp and in the log", async () => {
  expect((await renderReport(false)).match(/below the dew point/gi)).toHaveLength(2);
});

it('prints "entered in error" instead of both warnings', async () => {
  const html = await renderReport(true);

  expect(html.match(/entered in error/gi)).toHaveLength(2);
  expect(html).not.toMatch(/below the dew point|condensation risk/i);
});
