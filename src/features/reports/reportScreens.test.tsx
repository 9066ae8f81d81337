import { screen, userEvent } from '@testing-library/react-native';

import { range } from 'es-toolkit';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { findPreviewHtml, openCertificateTab } from '../../../test/flows/certificates';
import { renderApp } from '../../../test/renderApp';
import { saveFirstJob } from '../../../test/scenarios/JobScenario';
import { pressButton } from '../../../test/userActions';
import { getJobUrl } from '../../common/navigation/routes';

describe('the job report', () => {
  it('can be sent although a photo is unreadable', async () => {
    const services = createFakeServices();
    const job = await saveFirstJob(services);
    await job.addPhoto();
    await services.fileSystem.deleteDirectory(`${services.fileSystem.documentDirectoryUri}files`);
    await openCertificateTab(job);

    await pressButton('Job report');

    expect(await screen.findByText(/^1 photo could not be read/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'E-mail' })).toBeEnabled();
  });

  it('omits a section that the user unchecks', async () => {
    const job = await saveFirstJob(createFakeServices());
    await job.addPhotoPair();
    await openCertificateTab(job);
    await pressButton('Job report');

    await pressButton('Sections and photos');
    await userEvent.press(await screen.findByRole('checkbox', { name: 'Before and after' }));
    await pressButton('Show report');

    expect(await findPreviewHtml()).toContain('Photos shown: 0 of');
  });

  it('shows the second volume of 61 photos', async () => {
    const job = await saveFirstJob(createFakeServices());
    await Promise.all(range(61).map(() => job.addPhoto()));
    await renderApp({ services: job.services, url: getJobUrl(job.id, 'report') });

    await pressButton('Next volume');

    expect(await findPreviewHtml()).toContain('Volume 2 of 2');
  });

  it('prints again after a failure', async () => {
    const services = createFakeServices();
    services.printer.printPdf.mockRejectedValueOnce(new Error('Timed out'));
    await openCertificateTab(await saveFirstJob(services));
    await pressButton('Job report');

    await pressButton('Try again');

    expect(await findPreviewHtml()).toContain('Job Report');
  });
});

describe('sending change orders', () => {
  it('tells the client which change orders need approval and which are copies', async () => {
    const services = createFakeServices();
    const job = await saveFirstJob(services);
    const signedChangeOrder = await job.addChangeOrder();
    await job.signPendingChangeOrders();
    const pendingChangeOrder = await job.addChangeOrder();
    const url =
      `/jobs/${job.id}/send-change-orders?ids=${signedChangeOrder.id},${pendingChangeOrder.id}` as const;
    await renderApp({ services, url });

    await pressButton('Text');
    await screen.findByText(/^Check your messages/);

    expect(services.sharing.textComposer.composeMessage.mock.lastCall?.[0].body).toBe(
      'Please review change order 2 (+$207.50), attached for your approval. ' +
        'You can sign it and send back a photo of the signed page. ' +
        'Your signed copy of change order 1 (+$207.50) is attached.\n\nRidgeline Roofing',
    );
  });

  it('says that there is nothing to send for an unknown id', async () => {
    const services = createFakeServices();
    const job = await saveFirstJob(services);

    await renderApp({ services, url: `/jobs/${job.id}/send-change-orders?ids=unknown` });

    expect(await screen.findByText('Nothing to send')).toBeOnTheScreen();
  });
});
