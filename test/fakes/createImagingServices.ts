import { TextDecoder } from 'node:util';

import { convertToJpeg } from '../../dev/node/convertToJpeg';
import { loadSkia } from '../../dev/node/loadSkia';
import { resizeJpegBytes } from '../../dev/node/resizeJpeg';
import { createFakeServices, type FakeServices } from './createFakeServices';

/** Fake services that really draw and resize, so every photo must be a real JPEG. */
export function createImagingServices(): FakeServices {
  // CanvasKit decodes UTF-16, which the TextDecoder that Expo installs cannot.
  Object.assign(globalThis, { TextDecoder });
  const services = createFakeServices();
  services.images.loadSkia.mockImplementation(loadSkia);
  services.images.resizeJpeg.mockImplementation(async (uri, options) =>
    resizeJpegBytes(await services.fileSystem.readFile(uri), options),
  );
  services.photoLibrary.convertToJpeg.mockImplementation((uri, options) =>
    convertToJpeg(services.fileSystem, uri, options),
  );
  return services;
}
