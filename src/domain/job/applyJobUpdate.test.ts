import { buildTerms } from '../../../test/builders/buildChangeOrder';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { saveFirstJob } from '../../../test/scenarios/JobScenario';
import { updateJobRecord } from '../../store/jobRecordThunks';
import type { ChangeOrder } from '../changeOrder/changeOrder';
import type { JobUpdate } from './applyJobUpdate';

async function saveCertifiedJob() {
  const job = await saveFirstJob(createFakeServices());
  await job.addPhotoPair();
  await job.addChangeOrder();
  await job.signPendingChangeOrders();
  await job.issueCertificate();
  return job;
}

function editChangeOrders(changes: Partial<ChangeOrder>): JobUpdate {
  return (record) => ({
    ...record,
    changeOrders: record.changeOrders.map((changeOrder) => ({ ...changeOrder, ...changes })),
  });
}

it.each<[string, JobUpdate]>([
  ['removes the signatures', (record) => ({ ...record, signatures: [] })],
  ['removes the signed content', (record) => ({ ...record, signedContents: {} })],
  ['removes a certificate', (record) => ({ ...record, certificates: [] })],
  ['removes a signed change order', (record) => ({ ...record, changeOrders: [] })],
  ['removes a certified photo', (record) => ({ ...record, photos: record.photos.slice(0, 1) })],
  ['edits signed terms', editChangeOrders({ terms: buildTerms({ laborHours: 9 }) })],
  ['edits a signed total', editChangeOrders({ totalMinor: 1 })],
  ['makes a signed change order pending', editChangeOrders({ status: 'pending' })],
  [
    'renames a signer',
    (record) => ({
      ...record,
      signatures: record.signatures.map((signature) => ({
        ...signature,
        payload: { ...signature.payload, signerName: 'Other' },
      })),
    }),
  ],
  [
    'edits a certificate',
    (record) => ({
      ...record,
      certificates: record.certificates.map((certificate) => ({ ...certificate, qrText: '' })),
    }),
  ],
  [
    'edits a stamp',
    (record) => ({
      ...record,
      photos: record.photos.map((photo) => ({ ...photo, stamp: { ...photo.stamp, lat: 1 } })),
    }),
  ],
])('refuses an update that %s', async (_name, update) => {
  const job = await saveCertifiedJob();

  await expect(job.store.dispatch(updateJobRecord(job.id, update))).rejects.toThrow(
    'is sealed or signed',
  );
});
