import { act } from 'react';
import type { CapturedImage } from '../../src/services/camera';
import type { FakeServices } from '../fakes/createFakeServices';
import { createFakeJpeg } from '../fakes/fakeJpeg';

/** Lists the plaintext files that the camera has written. */
export function listCameraFiles({ fileSystem }: FakeServices) {
  return fileSystem.listUris(`${fileSystem.cacheDirectoryUri}Camera/`);
}

/** Leaves the next capture pending until the returned function is called. */
export function delayNextPicture({ camera, fileSystem }: FakeServices) {
  const uri = `${fileSystem.cacheDirectoryUri}Camera/delayed.jpg`;
  let resolveImage: (image: CapturedImage) => void;
  camera.takePicture.mockReturnValueOnce(new Promise((resolve) => (resolveImage = resolve)));
  return () =>
    act(async () => {
      await fileSystem.writeFile(uri, createFakeJpeg());
      resolveImage({ uri, widthPx: 3024, heightPx: 4032 });
    });
}
