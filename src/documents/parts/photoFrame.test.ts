import { buildMarkupShape, buildTextShape } from '../../../test/builders/buildMarkup';
import { buildPhoto } from '../../../test/builders/buildPhoto';
import { buildDocumentOptions } from '../../../test/documents/builders/buildDocumentOptions';
import { createPhotoSnapshot, type Photo } from '../../domain/photo/photo';
import { renderPhotoFrame } from './photoFrame';

function renderFrame(photo: Photo) {
  const photoUris = new Map([[photo.id, 'data:image/jpeg;base64,']]);
  return String(renderPhotoFrame(createPhotoSnapshot(photo), buildDocumentOptions({ photoUris })));
}

it('draws markup in the coordinates of the upright photo', () => {
  const frameHtml = renderFrame(buildPhoto({ markup: [buildMarkupShape()] }));

  expect(frameHtml).toMatch(/viewBox="0 0 750 1000"[^]*d="M100 300L500 300/);
});

it('escapes markup text', () => {
  expect(renderFrame(buildPhoto({ markup: [buildTextShape('<b>')] }))).toContain(
    '>&lt;b&gt;</text>',
  );
});

it('labels an imported photo', () => {
  const photo = buildPhoto({ importedFile: { localTime: null, lat: null, lng: null } });

  expect(renderFrame(photo)).toContain('>Imported<');
});

it('adds nothing to an unmarked photo from the camera', () => {
  expect(renderFrame(buildPhoto())).not.toMatch(/<svg|Imported/);
});
