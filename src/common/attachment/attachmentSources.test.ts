import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { pickImages, pickPdf } from './attachmentSources';

async function setUpPickedFile(content: string) {
  const services = createFakeServices();
  const uri = `${services.fileSystem.cacheDirectoryUri}picked.pdf`;
  await services.fileSystem.writeFile(uri, services.codecs.convertToBytes(content, 'utf8'));
  services.filePicker.pickFile.mockResolvedValue(uri);
  return { services, uri };
}

it('reads a picked PDF unchanged', async () => {
  const { services } = await setUpPickedFile('%PDF-1.7 signed');

  const files = await pickPdf(services);

  expect(files.map(({ bytes }) => Buffer.from(bytes).toString())).toEqual(['%PDF-1.7 signed']);
});

it('refuses a file that is not a PDF', async () => {
  const { services } = await setUpPickedFile('Plain text');

  await expect(pickPdf(services)).rejects.toMatchObject({
    userMessage: 'This file is not a PDF. Choose another one.',
  });
});

it("deletes the picker's copy of a PDF", async () => {
  const { services, uri } = await setUpPickedFile('%PDF-1.7');

  await pickPdf(services);

  expect(await services.fileSystem.getFileSize(uri)).toBeNull();
});

it('leaves no plaintext when one of several images cannot be decoded', async () => {
  const services = createFakeServices();
  const { fileSystem, photoLibrary } = services;
  photoLibrary.selectFiles([{}, { bytes: new Uint8Array() }, {}]);

  await expect(pickImages(services, 3)).rejects.toThrow('is not an image');

  expect(await fileSystem.getDirectorySize(fileSystem.cacheDirectoryUri)).toBe(0);
});
