import { screen } from '@testing-library/react-native';

import { writeAttachment } from '../../src/store/attachmentThunks';
import { deleteAllData } from '../../src/store/launchThunks';
import { createFakeServices } from '../fakes/createFakeServices';
import { JPEG_HEADER } from '../fakes/fakeJpeg';
import { takeAndKeepPhoto } from '../flows/capture';
import { signAndGenerate } from '../flows/certificates';
import { fillChangeOrderForm } from '../flows/changeOrders';
import { submitSetupScreens } from '../flows/setup';
import { holdExitButton, signOnPad } from '../flows/signing';
import { renderApp } from '../renderApp';
import { launchStore } from '../scenarios/launchStore';
import { saveSealedJob } from '../scenarios/saveSealedJob';
import { enterText, pressButton, pressControl } from '../userActions';
import { findPlaintext, MARKER, PDF_HEADER } from './findPlaintext';

describe('after a whole job with marker values', () => {
  const services = createFakeServices();

  beforeAll(async () => {
    await renderApp({ services });
    await submitSetupScreens(`${MARKER} business`);

    await pressButton('New Job');
    await enterText('Client name', `${MARKER} client`);
    await enterText('Site address', `${MARKER} address`);
    await enterText('Private notes', `${MARKER} notes`);
    await pressButton('Save');

    await pressButton('Add Before');
    await takeAndKeepPhoto();
    await pressButton(/^Shoot After/);
    await takeAndKeepPhoto();

    await pressControl('tab', 'Unexpected');
    await pressButton('+ UNEXPECTED');
    await fillChangeOrderForm(`${MARKER} item`);
    await pressButton('Get signature');
    await pressButton('Sign');
    await signOnPad(`${MARKER} signer`);
    await holdExitButton('Done');

    await pressControl('tab', 'Certificate');
    await pressButton('Generate certificate');
    await signAndGenerate();
    await pressButton('Back');

    await pressControl('tab', 'Unexpected');
    await pressButton('+ UNEXPECTED');
    await enterText('Description', `${MARKER} draft`);
    await pressButton('Back');
    await screen.findByRole('button', { name: 'Resume' });
  });

  it.each([
    ['marker', MARKER],
    ['JPEG header', JPEG_HEADER],
    ['PDF header', PDF_HEADER],
  ])('no stored byte contains the %s', (_name, plaintext) => {
    expect(findPlaintext(services, plaintext)).toEqual([]);
  });
});

it('detects a marker inside base64', async () => {
  const services = createFakeServices();
  await services.keyValueStore.setItem('leak', Buffer.from(`a${MARKER}`).toString('base64'));

  expect(findPlaintext(services, MARKER)).toEqual(['leak']);
});

it('deletes a camera file at launch', async () => {
  const services = createFakeServices();
  await services.camera.takePicture();

  await launchStore(services);

  expect(findPlaintext(services, JPEG_HEADER)).toEqual([]);
});

async function sharePdf() {
  const { services, store } = await saveSealedJob();
  const bytes = services.codecs.convertToBytes(PDF_HEADER, 'utf8');
  await store.dispatch(
    writeAttachment({ fileName: 'Certificate.pdf', mimeType: 'application/pdf', bytes }),
  );
  return { services, store };
}

it.each([
  { ageMinutes: 9, expectedFileCount: 1 },
  { ageMinutes: 10, expectedFileCount: 0 },
])(
  'leaves $expectedFileCount shared file after $ageMinutes minutes',
  async ({ ageMinutes, expectedFileCount }) => {
    const { services } = await sharePdf();
    services.clock.advanceTime(ageMinutes * 60_000);

    await launchStore(services);

    expect(findPlaintext(services, PDF_HEADER)).toHaveLength(expectedFileCount);
  },
);

describe('Delete all data', () => {
  it('leaves no file, value or key', async () => {
    const { services, store } = await sharePdf();
    await services.camera.takePicture();

    await store.dispatch(deleteAllData());

    const { fileSystem, keyValueStore, secureStore } = services;
    expect([...fileSystem.files, ...keyValueStore.values, ...secureStore.values]).toEqual([]);
  });

  it('clears the image caches', async () => {
    const { services, store } = await saveSealedJob();
    services.images.clearCaches.mockClear();

    await store.dispatch(deleteAllData());

    expect(services.images.clearCaches).toHaveBeenCalled();
  });
});
