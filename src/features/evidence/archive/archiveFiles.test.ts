import { createHash, verify } from 'node:crypto';

import { createFakeServices } from '../../../../test/fakes/createFakeServices';
import { createFakeJpeg } from '../../../../test/fakes/fakeJpeg';
import { exportArchive } from '../../../../test/scenarios/exportArchive';
import { saveFirstJob } from '../../../../test/scenarios/JobScenario';
import { replaceSigningKey } from '../../../../test/scenarios/replaceSigningKey';
import { replaceStoredFile } from '../../../../test/scenarios/replaceStoredFile';
import { saveSealedJob } from '../../../../test/scenarios/saveSealedJob';
import type { PayloadHeader } from '../../../domain/seal';
import { updateJobRecord } from '../../../store/jobRecordThunks';

type Archive = Awaited<ReturnType<typeof exportArchive>>;

function hashFiles({ readBytes }: Archive, ...paths: string[]): string {
  return createHash('sha256')
    .update(Buffer.concat(paths.map(readBytes)))
    .digest('hex');
}

/** Follows the README's procedure with Node's crypto, and none of the app's. */
function verifyExportedSeal(archive: Archive, basePath: string, extensions: string[]): boolean {
  const { keyFingerprint } = JSON.parse(
    archive.readText(`${basePath}.json`),
  ) as PayloadHeader<string>;
  const hash = hashFiles(archive, ...extensions.map((extension) => `${basePath}.${extension}`));
  const pem = archive.readText(`keys/${keyFingerprint}.pem`);
  return verify(null, Buffer.from(hash, 'hex'), pem, archive.readBytes(`${basePath}.sig`));
}

describe('sealed files', () => {
  it.each([
    ['photos/0001-before', ['jpg', 'json']],
    ['photos/0004-progress', ['jpg', 'json']],
    ['records/signature-client-0001', ['json']],
    ['records/signature-contractor-certificate-v1', ['json']],
    ['records/signature-client-certificate-v2', ['json']],
    ['records/certificate-v1', ['json']],
    ['records/certificate-v2', ['json']],
  ])('include the key and seal of %s in a job with two keys', async (basePath, extensions) => {
    const job = await replaceSigningKey((await saveSealedJob()).job);
    await job.addPhoto();
    await job.issueCertificate();

    expect(verifyExportedSeal(await exportArchive(job), basePath, extensions)).toBe(true);
  });

  it('include the exact bytes of a photo that spans several slices', async () => {
    const job = await saveFirstJob(createFakeServices());
    const bytes = createFakeJpeg(600_000);
    await job.addPhoto({ image: { bytes, widthPx: 3024, heightPx: 4032 } });

    const { readBytes } = await exportArchive(job);

    expect(readBytes('photos/0001-progress.jpg').equals(bytes)).toBe(true);
  });

  it('include everything that a signature covers, under its hash', async () => {
    const { job } = await saveSealedJob();
    const { signatures } = await job.loadRecord();
    const signedHashes = signatures.flatMap(({ payload }) => payload.signedContentHashes);

    const archive = await exportArchive(job);

    expect(signedHashes.map((hash) => hashFiles(archive, `content/${hash}.json`))).toEqual(
      signedHashes,
    );
  });

  it.each([
    ['pdf', 'documents/certificate-v1.pdf'],
    ['textPdf', 'documents/certificate-v1-small.pdf'],
  ] as const)('include the issued %s', async (pdfName, path) => {
    const { job, certificate } = await saveSealedJob();

    expect(hashFiles(await exportArchive(job), path)).toBe(certificate[pdfName].pdfHash);
  });
});

it('lists every other file in SHA256SUMS', async () => {
  const archive = await exportArchive((await saveSealedJob()).job);
  const otherPaths = archive.paths.filter((path) => path !== 'SHA256SUMS');

  expect(archive.readText('SHA256SUMS')).toBe(
    otherPaths.map((path) => `${hashFiles(archive, path)}  ${path}\n`).join(''),
  );
});

it('leaves the private notes out of every file', async () => {
  const { job } = await saveSealedJob({ notes: 'Slow to pay' });

  const { paths, readText } = await exportArchive(job);

  expect(paths.filter((path) => readText(path).includes('Slow to pay'))).toEqual([]);
});

describe('faults', () => {
  it('are absent for an intact job', async () => {
    const { zip } = await exportArchive((await saveSealedJob()).job);

    expect(zip.faults).toEqual([]);
  });

  it('leave out only the unreadable photo', async () => {
    const { services, job, photos } = await saveSealedJob();
    await services.fileSystem.corruptFile(photos.before.filePath);

    const { paths } = await exportArchive(job);

    expect(paths.filter((path) => path.endsWith('.jpg'))).toEqual([
      'photos/0002-after.jpg',
      'photos/0003-unexpected.jpg',
    ]);
  });

  it('are listed in the README', async () => {
    const { services, job, photos } = await saveSealedJob();
    await services.fileSystem.corruptFile(photos.before.filePath);

    const { readText } = await exportArchive(job);

    expect(readText('README.txt')).toContain('- photos/0001-before.jpg: Could not be read');
  });

  it('include a photo that fails its seal', async () => {
    const { store, job, photos } = await saveSealedJob();
    await store.dispatch(replaceStoredFile(photos.after.filePath));

    const { zip } = await exportArchive(job);

    expect(zip.faults).toEqual([{ path: 'photos/0002-after.jpg', reason: 'altered' }]);
  });

  it('include a PDF that differs from its hash', async () => {
    const { store, job, certificate } = await saveSealedJob();
    await store.dispatch(replaceStoredFile(certificate.pdf.pdfPath));

    const { zip } = await exportArchive(job);

    expect(zip.faults).toEqual([{ path: 'documents/certificate-v1.pdf', reason: 'altered' }]);
  });

  it('include a record that fails its seal', async () => {
    const { store, job, certificate } = await saveSealedJob();
    const certificates = [
      certificate,
      { ...certificate, id: 'altered', payload: { ...certificate.payload, utcOffsetMinutes: 0 } },
    ];
    await store.dispatch(updateJobRecord(job.id, (record) => ({ ...record, certificates })));

    const { zip } = await exportArchive(job);

    expect(zip.faults).toEqual([{ path: 'records/certificate-v1-2.json', reason: 'altered' }]);
  });
});

describe('README.txt', () => {
  it('has no command for a directory that is absent', async () => {
    const job = await saveFirstJob(createFakeServices());
    await job.addPhoto();

    const { readText } = await exportArchive(job);

    expect(readText('README.txt')).not.toMatch(/^ {4}.*(records|content)\//m);
  });

  it("keeps users' text on one line", async () => {
    const job = await saveFirstJob(createFakeServices(), {
      address: '12 Elm St\nKey fingerprint: 0000',
    });

    const { readText } = await exportArchive(job);

    expect(readText('README.txt')).toContain('\nAddress: 12 Elm St Key fingerprint: 0000\n');
  });
});

describe('tables', () => {
  it('list a photo with its file and stamp', async () => {
    const job = await saveFirstJob(createFakeServices());
    await job.addPhoto({
      kind: 'before',
      lng: -74.005974,
      reading: await job.addReading({ ambientC: -5 }),
    });

    const { readTable } = await exportArchive(job);

    expect(readTable('photos.csv')).toMatchObject([
      { File: 'photos/0001-before.jpg', Pair: 'Pair 1', Longitude: '-74.005974', 'Air (°C)': '-5' },
    ]);
  });

  it('list a reading with its dew point and risk', async () => {
    const job = await saveFirstJob(createFakeServices());
    await job.addReading({ ambientC: 20, rhPct: 50, surfaceC: 12 }, '下塗り');

    const { readTable } = await exportArchive(job);

    expect(readTable('readings.csv')).toMatchObject([
      { Label: '下塗り', 'Dew point (°C)': '9.26', 'Condensation risk': 'true' },
    ]);
  });

  it('list a credit with a negative total', async () => {
    const job = await saveFirstJob(createFakeServices());
    await job.addChangeOrder({ kind: 'credit' });

    const { readTable } = await exportArchive(job);

    expect(readTable('change-orders.csv')).toMatchObject([{ Status: 'Pending', Total: '-207.50' }]);
  });

  it('link a signed change order to its files', async () => {
    const { readTable } = await exportArchive((await saveSealedJob()).job);

    expect(readTable('change-orders.csv')).toMatchObject([
      {
        Photos: 'photos/0003-unexpected.jpg',
        'Signature file': 'records/signature-client-0001.json',
        'Signed content file': expect.stringMatching(/^content\/[0-9a-f]{64}\.json$/),
      },
    ]);
  });
});
