import { createHash, verify } from 'node:crypto';
import { exportArchive } from '../../../../test/scenarios/exportArchive';
import { buildImageFile, signOnPaper } from '../../../../test/scenarios/remoteApprovals';
import { replaceStoredFile } from '../../../../test/scenarios/replaceStoredFile';
import { saveJobWithSentChangeOrder } from '../../../../test/scenarios/saveJobWithSentChangeOrder';
import { listFilePaths } from '../../../domain/job/jobRecord';

it('includes a signed page with a seal that verifies without the app', async () => {
  const { job } = await saveJobWithSentChangeOrder();
  const { payload } = await signOnPaper(job);

  const { readBytes, readText } = await exportArchive(job);

  const hash = createHash('sha256')
    .update(readBytes('attachments/0001-signed-page.jpg'))
    .update(readBytes('attachments/0001-signed-page.json'))
    .digest();
  const pem = readText(`keys/${payload.keyFingerprint}.pem`);
  expect(verify(null, hash, pem, readBytes('attachments/0001-signed-page.sig'))).toBe(true);
});

it('links a change order to its signed page', async () => {
  const { job } = await saveJobWithSentChangeOrder();
  await signOnPaper(job, { pages: [{ ...buildImageFile(), mimeType: 'application/pdf' }] });

  const { readTable } = await exportArchive(job);

  expect(readTable('change-orders.csv')).toMatchObject([
    { 'Signed on paper': '2027-03-01', 'Signed pages': 'attachments/0001-signed-page.pdf' },
  ]);
});

it('names no signed content for a change order that was only sent', async () => {
  const { readTable } = await exportArchive((await saveJobWithSentChangeOrder()).job);

  expect(readTable('change-orders.csv')).toMatchObject([{ 'Signed content file': '' }]);
});

it('lists each send', async () => {
  const { readTable } = await exportArchive((await saveJobWithSentChangeOrder()).job);

  expect(readTable('deliveries.csv')).toMatchObject([
    { Purpose: 'approval', Route: 'text', Total: '500.00' },
  ]);
});

it('reports a page that fails its seal', async () => {
  const { job } = await saveJobWithSentChangeOrder();
  await signOnPaper(job);
  const [filePath = ''] = listFilePaths(await job.loadRecord());
  await job.store.dispatch(replaceStoredFile(filePath));

  const { zip } = await exportArchive(job);

  expect(zip.faults).toEqual([{ path: 'attachments/0001-signed-page.jpg', reason: 'altered' }]);
});
