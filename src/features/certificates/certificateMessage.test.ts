import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { saveFirstJob } from '../../../test/scenarios/JobScenario';
import { signCopyOf } from '../../../test/scenarios/saveJobWithSigningCopy';
import { createCertificateMessage, createSigningCopyMessage } from './certificateMessage';

it('states the final price in the message of an issued certificate', async () => {
  const job = await saveFirstJob(createFakeServices(), { originalPriceMinor: 480_000 });
  await job.addPhotoPair();

  const { payload } = await job.issueCertificate();

  expect(createCertificateMessage(payload, 'en-US').body).toContain('Final price: $4,800.00');
});

it('states no amount for a job without a price or a change order', async () => {
  const job = await saveFirstJob(createFakeServices());
  await job.addPhotoPair();

  const { content } = await signCopyOf(job);

  expect(createSigningCopyMessage(content, 'en-US').body).not.toContain('$');
});

it('states the balance that the certificate shows', async () => {
  const job = await saveFirstJob(createFakeServices(), { originalPriceMinor: 480_000 });
  const { content } = (await job.issueCertificate()).payload;
  const balance = { paidMinor: 300_000, dueMinor: 180_000, paymentInstructions: '' };

  expect(createSigningCopyMessage({ ...content, balance }, 'en-US').body).toContain(
    'Balance due: $1,800.00',
  );
});
