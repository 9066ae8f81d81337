import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { createImagingServices } from '../../../test/fakes/createImagingServices';
import { openPhotosTab } from '../../../test/flows/capture';
import { createSolidJpeg } from '../../../test/images/pixels';
import { saveFirstJob } from '../../../test/scenarios/JobScenario';
import { pressButton } from '../../../test/userActions';

describe('selection', () => {
  it('starts with the photo that is long-pressed', async () => {
    const job = await saveFirstJob(createFakeServices());
    await job.addPhotoPair();
    await openPhotosTab(job);

    await userEvent.longPress(await screen.findByRole('button', { name: /^After photo/ }));

    expect(screen.getByRole('checkbox', { checked: true })).toHaveAccessibleName(/^After photo/);
  });

  it('deletes every selected photo that is not signed', async () => {
    const job = await saveFirstJob(createFakeServices());
    await job.addPhotoPair();
    const signedPhoto = await job.addPhoto({ kind: 'unexpected' });
    await job.addChangeOrder({}, [signedPhoto.id]);
    await job.signPendingChangeOrders();
    await openPhotosTab(job);

    await pressButton('Select');
    await pressButton('Select all');
    await pressButton('Delete (3)');
    await screen.findByText('1 other photo stays');
    await pressButton('Delete permanently');

    expect(await screen.findByRole('button', { name: / photo, / })).toHaveAccessibleName(
      /^Unexpected/,
    );
  });

  it('shares the selected photos with no position by default', async () => {
    const services = createImagingServices();
    const job = await saveFirstJob(services);
    const size = { widthPx: 80, heightPx: 60 };
    const image = { bytes: await createSolidJpeg('blue', size), ...size };
    await job.addPhoto({ image });
    await job.addPhoto({ image });
    await openPhotosTab(job);

    await pressButton('Select');
    await pressButton('Select all');
    await pressButton('Share (2)');
    await pressButton('Share 2 photos');

    await waitFor(() => expect(services.sharing.shareImages.mock.lastCall?.[0]).toHaveLength(2));
    expect(screen.getByRole('checkbox', { name: 'Include the GPS position' })).not.toBeChecked();
  });
});
