import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { createAppStore } from '../../store/createAppStore';
import { type OutgoingDocument, sendDocument, shareDocument } from './sendDocument';

const OUTGOING: OutgoingDocument = {
  fileName: 'Certificate.pdf',
  subject: 'Certificate',
  body: 'Attached.',
  pdfs: {
    text: { byteCount: 10, loadBytes: () => Promise.resolve(new Uint8Array(10)) },
    email: { byteCount: 40, loadBytes: () => Promise.resolve(new Uint8Array(40)) },
  },
};

function setUpSending() {
  const services = createFakeServices();
  const { sharing, fileSystem } = services;
  const getAttachedByteCount = () => fileSystem.getDirectorySize(fileSystem.cacheDirectoryUri);
  return { store: createAppStore(services), sharing, getAttachedByteCount };
}

it.each([
  { channel: 'text', expectedByteCount: 10 },
  { channel: 'email', expectedByteCount: 40 },
] as const)('attaches the $channel copy for $channel', async ({ channel, expectedByteCount }) => {
  const { store, getAttachedByteCount } = setUpSending();

  await store.dispatch(sendDocument(OUTGOING, channel, ''));

  expect(await getAttachedByteCount()).toBe(expectedByteCount);
});

it('shares the e-mail copy', async () => {
  const { store, getAttachedByteCount } = setUpSending();

  await store.dispatch(shareDocument(OUTGOING));

  expect(await getAttachedByteCount()).toBe(40);
});

it.each(['sent', 'cancelled', 'unknown'] as const)(
  'returns the composer result %s',
  async (result) => {
    const { store, sharing } = setUpSending();
    sharing.emailComposer.composeMessage.mockResolvedValue(result);

    expect(await store.dispatch(sendDocument(OUTGOING, 'email', ''))).toBe(result);
  },
);

it('opens the share sheet when the composer is unavailable', async () => {
  const { store, sharing } = setUpSending();
  sharing.emailComposer.isAvailable.mockResolvedValue(false);

  expect(await store.dispatch(sendDocument(OUTGOING, 'email', ''))).toBe('shareSheet');
  expect(sharing.openShareSheet).toHaveBeenCalledTimes(1);
});

it('opens the share sheet when the composer rejects', async () => {
  const { store, sharing } = setUpSending();
  sharing.textComposer.composeMessage.mockRejectedValue(new Error('No messaging application'));

  expect(await store.dispatch(sendDocument(OUTGOING, 'text', ''))).toBe('shareSheet');
  expect(sharing.openShareSheet).toHaveBeenCalledTimes(1);
});

it('texts a phone number without its extension', async () => {
  const { store, sharing } = setUpSending();

  await store.dispatch(sendDocument(OUTGOING, 'text', '(555) 010-4477 ext. 12'));

  expect(sharing.textComposer.composeMessage).toHaveBeenCalledWith(
    expect.objectContaining({ recipient: '(555) 010-4477' }),
  );
});
