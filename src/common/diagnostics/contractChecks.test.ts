import { readQrTexts } from '../../../dev/node/readQrCodes';
import { createFakeServices, type FakeServices } from '../../../test/fakes/createFakeServices';
import { createImagingServices } from '../../../test/fakes/createImagingServices';
import { saveFirstJob } from '../../../test/scenarios/JobScenario';
import { CHECK_NAMES, runContractCheck, runContractChecks } from './contractChecks';

/** The default QR reader of the fakes ignores the image's content. */
function createCheckedServices() {
  const services = createImagingServices();
  const { fileSystem, qrReader } = services;
  qrReader.readQrTexts.mockImplementation(async (uri) =>
    readQrTexts(await fileSystem.readFile(uri)),
  );
  return services;
}

function copyStoredData({ fileSystem, keyValueStore, secureStore }: FakeServices) {
  return [new Map(fileSystem.files), new Map(keyValueStore.values), new Map(secureStore.values)];
}

it.each(CHECK_NAMES)('passes %s with the Jest stand-ins', async (checkName) => {
  const result = await runContractCheck(createCheckedServices(), checkName);

  expect(result).toEqual(expect.objectContaining({ hasPassed: true }));
});

it('leaves all stored data unchanged', async () => {
  const services = createCheckedServices();
  await saveFirstJob(services);
  const expectedData = copyStoredData(services);

  await runContractChecks(services);

  expect(copyStoredData(services)).toEqual(expectedData);
});

it('fails a resizer that returns its input', async () => {
  const services = createImagingServices();
  services.images.resizeJpeg.mockImplementation((uri) => services.fileSystem.readFile(uri));

  expect(await runContractCheck(services, 'resizing')).toMatchObject({
    hasPassed: false,
    detail: 'Error: The stored size is [64,32], expected [16,32]',
  });
});

it('fails a secure store that discards writes', async () => {
  const services = createFakeServices();
  jest.spyOn(services.secureStore, 'setItem').mockResolvedValue();

  expect(await runContractCheck(services, 'secureStore')).toMatchObject({ hasPassed: false });
});

it('fails a locale that Intl does not accept', async () => {
  const services = createFakeServices();
  services.system.getLocaleInfo.mockReturnValue({
    locale: 'en_US',
    regionCode: 'US',
    tempUnit: 'F',
  });

  expect(await runContractCheck(services, 'locale')).toMatchObject({ hasPassed: false });
});
