import { isLocalPageRequest } from './requestSource';

const LOCAL_SOURCE = {
  remoteAddress: '::1',
  host: 'localhost:8081',
  origin: 'http://localhost:8081',
};

describe('isLocalPageRequest', () => {
  it('accepts the preview page on localhost', () => {
    expect(isLocalPageRequest(LOCAL_SOURCE)).toBe(true);
  });

  it.each([
    ['another machine', { remoteAddress: '192.0.2.7' }],
    ['another site', { origin: 'https://example.com' }],
    ['another local port', { origin: 'http://localhost:3000' }],
    ['a missing origin', { origin: undefined }],
    ['a rebound host name', { host: 'example.com:8081', origin: 'http://example.com:8081' }],
  ])('rejects %s', (_description, overrides) => {
    expect(isLocalPageRequest({ ...LOCAL_SOURCE, ...overrides })).toBe(false);
  });
});
