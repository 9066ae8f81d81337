import { cloneDeep } from 'es-toolkit';
import { set } from 'es-toolkit/compat';
import { nodeCodecs } from '../../../dev/node/nodeCodecs';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { saveFirstJob } from '../../../test/scenarios/JobScenario';
import { encodeJsonEntry } from './jsonEntries';
import { decodeRecordEntry } from './recordEntries';

const OTHER_ID = '99999999-9999-4999-8999-999999999999';

async function decodeEditedRecord(fieldPath: string, createValue: (jobId: string) => unknown) {
  const job = await saveFirstJob(createFakeServices());
  await job.addPhoto();
  const record = set(cloneDeep(await job.loadRecord()), fieldPath, createValue(job.id));
  return decodeRecordEntry(nodeCodecs, encodeJsonEntry(nodeCodecs, record), job.id);
}

it('accepts a record with another caption', async () => {
  expect(await decodeEditedRecord('photos[0].caption', () => 'Ridge')).not.toBeNull();
});

it.each([
  ['photos', null],
  ['job.updatedAt', 'yesterday'],
  ['photos[0].stamp.zoom', '0'],
  ['signedContents', 7],
  ['signedContents.hash', { type: 'changeOrder' }],
  ['job.id', OTHER_ID],
  ['photos[0].stamp.jobId', OTHER_ID],
  ['photos[0].filePath', `files/${OTHER_ID}/${OTHER_ID}`],
])('refuses a record whose %s is %j', async (fieldPath, value) => {
  expect(await decodeEditedRecord(fieldPath, () => value)).toBeNull();
});

it("refuses a file path that starts in its job's directory and leaves it", async () => {
  const createPath = (jobId: string) => `files/${jobId}/../../records/${OTHER_ID}.9`;

  expect(await decodeEditedRecord('photos[0].filePath', createPath)).toBeNull();
});
