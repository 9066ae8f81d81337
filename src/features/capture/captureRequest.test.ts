import { buildPhoto } from '../../../test/builders/buildPhoto';
import { parseCaptureRequest } from './captureRequest';

const photos = [
  buildPhoto({ kind: 'before', pairId: 'open-1' }),
  buildPhoto({ kind: 'before', pairId: 'complete' }),
  buildPhoto({ kind: 'before', pairId: 'open-2' }),
  buildPhoto({ kind: 'after', pairId: 'complete' }),
];

it.each([
  [undefined, ['open-1', 'open-2']],
  ['open-2', ['open-1', 'open-2']],
  ['complete', ['complete']],
])('for an After photo with pairId %p lists the pairs %j', (pairId, expectedPairIds) => {
  const request = parseCaptureRequest({ kind: 'after', pairId }, photos);

  expect(request?.pairs.map(({ id }) => id)).toEqual(expectedPairIds);
});

it('returns null for an After photo when no pair is open', () => {
  expect(parseCaptureRequest({ kind: 'after' }, [])).toBeNull();
});

it('ignores pairId for another kind', () => {
  expect(parseCaptureRequest({ kind: 'before', pairId: 'open-1' }, photos)).toEqual({
    kind: 'before',
    pairs: [],
  });
});

it.each([
  {},
  { kind: 'panorama' },
  { kind: 'toString' },
  { kind: ['before', 'after'] },
  { kind: 'after', pairId: 'unknown' },
  { kind: 'unexpected', photoId: 'not-a-uuid' },
])('rejects %j', (params) => {
  expect(parseCaptureRequest(params, photos)).toBeNull();
});
