import { pickLogo } from '../../src/features/settings/branding/pickLogo';
import { logError } from '../../src/storage/errorLog';
import { readPhotoCopy } from '../../src/store/imageThunks';
import { deleteJob } from '../../src/store/jobThunks';
import { buildSignatureInput } from '../builders/buildSignature';
import { createFakeServices } from '../fakes/createFakeServices';
import { createImagingServices } from '../fakes/createImagingServices';
import { JPEG_HEADER } from '../fakes/fakeJpeg';
import { JOB_WRITES, type JobWrite, saveWritableJob } from '../faults/jobWrites';
import { createScenePhoto } from '../images/scenePhotos';
import { backUpJobs, createTransferParts, restoreBackupBytes } from '../scenarios/backups';
import { findPlaintext, MARKER, PDF_HEADER } from './findPlaintext';

/** Fields of the alignments, the ledger and the backup set, which hold no typed text. */
const JSON_FIELD_NAMES = ['beforeId', 'draftsHash', 'completedAtMs'];

const PLAINTEXTS = [
  MARKER,
  JPEG_HEADER,
  PDF_HEADER,
  buildSignatureInput().strokesSvg,
  ...JSON_FIELD_NAMES,
];

const WRITES: Record<string, JobWrite> = {
  ...JOB_WRITES,
  'rebuilding a thumbnail': async ({ job, services, after }) => {
    await services.fileSystem.corruptFile(after.thumbnailFilePath);
    await job.store.dispatch(readPhotoCopy(after.thumbnailFilePath));
  },
  'backing up to a new set': ({ job }) => backUpJobs(job),
  'sending a job to another phone': ({ job }) => createTransferParts(job),
  'restoring a deleted job': async ({ job }) => {
    const parts = await createTransferParts(job);
    await job.store.dispatch(deleteJob(job.id));
    await restoreBackupBytes(job, ...parts);
  },
  'logging an error': ({ services }) =>
    logError(services, 'action', new Error(`Cannot open ${MARKER}.pdf`, { cause: MARKER })),
};

it.each(Object.entries(WRITES))('%s leaves no plaintext', async (_name, writeJob) => {
  const services = createFakeServices();

  await writeJob(await saveWritableJob(services));

  expect(PLAINTEXTS.flatMap((plaintext) => findPlaintext(services, plaintext))).toEqual([]);
});

it('picking a logo leaves no file', async () => {
  const services = createImagingServices();
  services.photoLibrary.selectFiles([await createScenePhoto()]);

  await pickLogo(services);

  expect(services.fileSystem.listUris('')).toEqual([]);
});
