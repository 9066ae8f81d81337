import { buildPhoto } from '../../../test/builders/buildPhoto';
import { parseCaptureRequest } from './captureRequest';

const before = buildPhoto({ kind: 'before', pairId: 'pair-1' });

it('finds the Before photo for an After', () => {
  expect(parseCaptureRequest({ kind: 'after', pairId: 'pair-1' }, [before])?.before).toBe(before);
});

it('ignores pairId for another kind', () => {
  expect(parseCaptureRequest({ kind: 'before', pairId: 'pair-1' }, [before])).toEqual({
    kind: 'before',
    before: null,
  });
});

it.each([
  {},
  { kind: 'panorama' },
  { kind: 'toString' },
  { kind: ['before', 'after'] },
  { kind: 'after' },
  { kind: 'after', pairId: 'pair-2' },
  { kind: 'unexpected', photoId: 'not-a-uuid' },
])('rejects %j', (params) => {
  expect(parseCaptureRequest(params, [before])).toBeNull();
});
