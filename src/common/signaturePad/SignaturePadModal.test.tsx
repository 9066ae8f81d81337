import 'react-native-gesture-handler/jestSetup';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Profiler } from 'react';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { createFakeServices } from '../../../test/fakes/createFakeServices';
import {
  buildPadTouchEvent,
  drawSignature,
  drawStroke,
  enterSignerName,
  signOnPad,
} from '../../../test/flows/signing';
import { setUpStore } from '../../../test/scenarios/launchStore';
import { pressButton, pressControl } from '../../../test/userActions';
import type { Settings } from '../../domain/profile/settings';
import type { SignatureInput, SignerRole } from '../../domain/signature/signature';
import { getTranslator } from '../../domain/text/translation';
import { ServicesContext } from '../../services/ServicesContext';
import { selectSettings } from '../../store/sessionSlice';
import { updateSettings } from '../../store/settingsThunks';
import { FormTextField } from '../forms/FormFields';
import { useSchemaForm } from '../forms/useSchemaForm';
import { SignaturePadField } from './SignaturePadField';
import { SignaturePadModal } from './SignaturePadModal';
import { createSignatureSchema, type SignatureValues } from './signatureSchema';

/** What `drawSignature` draws, scaled to the view box. */
const DRAWN_PATH = 'M24 192Q162 8 231 100Q300 192 438 100L576 8';

const CONSENT_TEXT =
  'I agree to what I have just reviewed, and to signing it electronically. I can ask the contractor for a paper copy.';

async function renderModal(role: SignerRole = 'client', settings: Partial<Settings> = {}) {
  const services = createFakeServices();
  const store = await setUpStore(services);
  await store.dispatch(updateSettings(settings));
  const onAccept = jest.fn<Promise<void>, [SignatureInput]>();
  const onCancel = jest.fn();
  render(
    <ServicesContext value={services}>
      <Provider store={store}>
        <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
          <SignaturePadModal
            role={role}
            summary="Approve 3 changes, +$207.50"
            defaultSignerName="Dana Whitfield"
            onAccept={onAccept}
            onCancel={onCancel}
          />
        </SafeAreaInsetsContext>
      </Provider>
    </ServicesContext>,
  );
  return { onAccept, onCancel, getSettings: () => selectSettings(store.getState()) };
}

it('passes the name, strokes, consent and time to onAccept', async () => {
  const { onAccept } = await renderModal();

  await signOnPad(' Lee Whitfield ');

  expect(onAccept).toHaveBeenCalledWith({
    signerName: 'Lee Whitfield',
    role: 'client',
    strokesSvg: DRAWN_PATH,
    consentText: CONSENT_TEXT,
    signedAtUtc: '2027-03-01T15:00:00.000Z',
    utcOffsetMinutes: -300,
  });
});

it('refuses a tap', async () => {
  const { onAccept } = await renderModal();

  await drawStroke({ x: 50, y: 50 });
  await pressButton('Accept');

  expect(await screen.findByRole('alert')).toHaveTextContent(/A tap or a dot is not enough/);
  expect(onAccept).not.toHaveBeenCalled();
});

it('refuses an empty name', async () => {
  const { onAccept } = await renderModal();

  await enterSignerName('  ');

  expect(await screen.findByRole('alert')).toHaveTextContent('Enter your name.');
  expect(onAccept).not.toHaveBeenCalled();
});

it('leaves out the strokes drawn before Clear', async () => {
  const { onAccept } = await renderModal();
  await drawStroke({ x: 0, y: 0 }, { x: 300, y: 300 });

  await pressButton('Clear');
  await signOnPad('Dana Whitfield');

  expect(onAccept.mock.lastCall?.[0].strokesSvg).toBe(DRAWN_PATH);
});

it('keeps the strokes when the pad becomes smaller', async () => {
  const { onAccept } = await renderModal();
  await drawSignature();

  fireEvent(screen.getByLabelText('Signature pad'), 'layout', {
    nativeEvent: { layout: { width: 60, height: 200 } },
  });
  await pressButton('Accept');

  expect(onAccept.mock.lastCall?.[0].strokesSvg).toBe(DRAWN_PATH);
});

it('ignores a second finger', async () => {
  const { onAccept } = await renderModal();
  const pad = screen.getByLabelText('Signature pad');

  fireEvent(pad, 'responderGrant', buildPadTouchEvent({ x: 10, y: 40 }, 'first'));
  fireEvent(pad, 'responderMove', buildPadTouchEvent({ x: 300, y: 200 }, 'second'));
  fireEvent(pad, 'responderMove', buildPadTouchEvent({ x: 110, y: 40 }, 'first'));
  fireEvent(pad, 'responderRelease');
  await pressButton('Accept');

  expect(onAccept.mock.lastCall?.[0].strokesSvg).toBe('M8 100L592 100');
});

it('retries with the same strokes after onAccept rejects', async () => {
  const { onAccept } = await renderModal();
  onAccept.mockRejectedValueOnce(new Error('Write failed'));
  await signOnPad('Dana Whitfield');
  await screen.findByText(/could not be saved/);

  await pressButton('Accept');

  expect(onAccept).toHaveBeenNthCalledWith(2, expect.objectContaining({ strokesSvg: DRAWN_PATH }));
});

it('cancels on Back while the pad is empty', async () => {
  const { onCancel } = await renderModal();

  await pressButton('Back');

  expect(onCancel).toHaveBeenCalledTimes(1);
});

it("asks before Android's Back button discards a signature", async () => {
  const { onCancel } = await renderModal();
  await drawSignature();

  fireEvent(screen.getByText('Approve 3 changes, +$207.50'), 'requestClose');

  expect(screen.getByText('Discard this signature?')).toBeOnTheScreen();
  expect(onCancel).not.toHaveBeenCalled();
});

it('cancels when Back is answered with Discard', async () => {
  const { onCancel } = await renderModal();
  await drawSignature();

  await pressButton('Back');
  await pressButton('Discard');

  expect(onCancel).toHaveBeenCalledTimes(1);
});

it('keeps the strokes when Back is answered with Keep signing', async () => {
  const { onAccept } = await renderModal();
  await drawSignature();

  await pressButton('Back');
  await pressButton('Keep signing');
  await pressButton('Accept');

  expect(onAccept.mock.lastCall?.[0].strokesSvg).toBe(DRAWN_PATH);
});

describe('the contractor', () => {
  it('is remembered by name, without the strokes', async () => {
    const { getSettings } = await renderModal('contractor');

    await signOnPad('Sam Ortega');

    await waitFor(() =>
      expect(getSettings()).toMatchObject({ signerName: 'Sam Ortega', savedSignatureSvg: null }),
    );
  });

  it('saves the strokes when the box is checked', async () => {
    const { getSettings } = await renderModal('contractor');

    await pressControl('checkbox', 'Save my signature for next time');
    await signOnPad('Sam Ortega');

    await waitFor(() => expect(getSettings().savedSignatureSvg).toBe(DRAWN_PATH));
  });

  it("keeps a saved signature's name when a colleague signs", async () => {
    const { getSettings, onAccept } = await renderModal('contractor', {
      signerName: 'Sam Ortega',
      savedSignatureSvg: 'M0 0L9 9',
    });

    await signOnPad('Lee Park');

    await waitFor(() => expect(onAccept).toHaveBeenCalled());
    expect(getSettings().signerName).toBe('Sam Ortega');
  });
});

describe('a stroke', () => {
  function ProfiledFields({ onRender }: { onRender: (id: string) => void }) {
    const defaultValues: SignatureValues = { signerName: '', strokes: [], shouldSave: false };
    const { control } = useSchemaForm(createSignatureSchema(getTranslator('en-US')), defaultValues);
    return (
      <>
        <Profiler id="name" onRender={onRender}>
          <FormTextField control={control} name="signerName" label="Name" content="name" />
        </Profiler>
        <Profiler id="pad" onRender={onRender}>
          <SignaturePadField control={control} isRotated />
        </Profiler>
      </>
    );
  }

  it('re-renders the pad and no other field', async () => {
    const renderedIds = new Set<string>();
    render(<ProfiledFields onRender={(id) => renderedIds.add(id)} />);
    renderedIds.clear();

    await drawSignature();

    expect([...renderedIds]).toEqual(['pad']);
  });

  it('does not re-render the modal', async () => {
    await renderModal();
    const { props: initialProps } = screen.getByText(CONSENT_TEXT);

    await drawSignature();

    expect(screen.getByText(CONSENT_TEXT).props).toBe(initialProps);
  });
});
