import 'react-native-gesture-handler/jestSetup';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { buildTouchEvent } from '../../../test/builders/buildTouchEvent';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { drawSignature, drawStroke, signOnPad } from '../../../test/flows/signing';
import { pressButton } from '../../../test/userActions';
import type { SignatureInput } from '../../domain/signature/signature';
import { ServicesContext } from '../../services/ServicesContext';
import { FormTextField } from '../forms/FormFields';
import { useSchemaForm } from '../forms/useSchemaForm';
import { SignaturePadField } from './SignaturePadField';
import { SignaturePadModal } from './SignaturePadModal';
import { signatureSchema, type SignatureValues } from './signatureSchema';

/** What `drawSignature` draws, scaled to the view box. */
const DRAWN_PATH = 'M24 192Q162 8 231 100Q300 192 438 100L576 8';

function renderModal() {
  const onAccept = jest.fn<Promise<void>, [SignatureInput]>();
  const onCancel = jest.fn();
  render(
    <ServicesContext value={createFakeServices()}>
      <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
        <SignaturePadModal
          role="client"
          defaultSignerName="Dana Whitfield"
          consentText="I agree."
          onAccept={onAccept}
          onCancel={onCancel}
        />
      </SafeAreaInsetsContext>
    </ServicesContext>,
  );
  return { onAccept, onCancel };
}

it('passes the name, strokes, consent and time to onAccept', async () => {
  const { onAccept } = renderModal();

  await signOnPad(' Lee Whitfield ');

  expect(onAccept).toHaveBeenCalledWith({
    signerName: 'Lee Whitfield',
    role: 'client',
    strokesSvg: DRAWN_PATH,
    consentText: 'I agree.',
    signedAtUtc: '2027-03-01T15:00:00.000Z',
    utcOffsetMinutes: -300,
  });
});

it('refuses a tap', async () => {
  const { onAccept } = renderModal();

  await drawStroke({ x: 50, y: 50 });
  await pressButton('Accept');

  expect(await screen.findByRole('alert')).toHaveTextContent(/A tap or a dot is not enough/);
  expect(onAccept).not.toHaveBeenCalled();
});

it('refuses an empty name', async () => {
  const { onAccept } = renderModal();

  await signOnPad('  ');

  expect(await screen.findByRole('alert')).toHaveTextContent('Enter your name.');
  expect(onAccept).not.toHaveBeenCalled();
});

it('leaves out the strokes drawn before Clear', async () => {
  const { onAccept } = renderModal();
  await drawStroke({ x: 0, y: 0 }, { x: 300, y: 300 });

  await pressButton('Clear');
  await signOnPad('Dana Whitfield');

  expect(onAccept.mock.lastCall?.[0].strokesSvg).toBe(DRAWN_PATH);
});

it('keeps the strokes when the pad becomes smaller', async () => {
  const { onAccept } = renderModal();
  await drawSignature();

  fireEvent(screen.getByLabelText('Signature pad'), 'layout', {
    nativeEvent: { layout: { width: 200, height: 60 } },
  });
  await pressButton('Accept');

  expect(onAccept.mock.lastCall?.[0].strokesSvg).toBe(DRAWN_PATH);
});

it('ignores a second finger', async () => {
  const { onAccept } = renderModal();
  const pad = screen.getByLabelText('Signature pad');

  fireEvent(pad, 'responderGrant', buildTouchEvent({ x: 10, y: 40 }, 'first'));
  fireEvent(pad, 'responderMove', buildTouchEvent({ x: 300, y: 200 }, 'second'));
  fireEvent(pad, 'responderMove', buildTouchEvent({ x: 110, y: 40 }, 'first'));
  fireEvent(pad, 'responderRelease');
  await pressButton('Accept');

  expect(onAccept.mock.lastCall?.[0].strokesSvg).toBe('M8 100L592 100');
});

it('retries with the same strokes after onAccept rejects', async () => {
  const { onAccept } = renderModal();
  onAccept.mockRejectedValueOnce(new Error('Write failed'));
  await signOnPad('Dana Whitfield');
  await screen.findByText(/could not be saved/);

  await pressButton('Accept');

  expect(onAccept).toHaveBeenNthCalledWith(2, expect.objectContaining({ strokesSvg: DRAWN_PATH }));
});

it('cancels on Back while the pad is empty', async () => {
  const { onCancel } = renderModal();

  await pressButton('Back');

  expect(onCancel).toHaveBeenCalledTimes(1);
});

it("asks before Android's Back button discards a signature", async () => {
  const { onCancel } = renderModal();
  await drawSignature();

  fireEvent(screen.getByText('Client signature'), 'requestClose');

  expect(screen.getByText('Discard this signature?')).toBeOnTheScreen();
  expect(onCancel).not.toHaveBeenCalled();
});

it('cancels when Back is answered with Discard', async () => {
  const { onCancel } = renderModal();
  await drawSignature();

  await pressButton('Back');
  await pressButton('Discard');

  expect(onCancel).toHaveBeenCalledTimes(1);
});

it('keeps the strokes when Back is answered with Keep signing', async () => {
  const { onAccept } = renderModal();
  await drawSignature();

  await pressButton('Back');
  await pressButton('Keep signing');
  await pressButton('Accept');

  expect(onAccept.mock.lastCall?.[0].strokesSvg).toBe(DRAWN_PATH);
});

describe('a stroke', () => {
  function ProfiledFields({ onRender }: { onRender: (id: string) => void }) {
    const defaultValues: SignatureValues = { signerName: '', strokes: [] };
    const { control } = useSchemaForm(signatureSchema, defaultValues);
    return (
      <>
        <Profiler id="name" onRender={onRender}>
          <FormTextField control={control} name="signerName" label="Name" content="name" />
        </Profiler>
        <Profiler id="pad" onRender={onRender}>
          <SignaturePadField control={control} />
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
    renderModal();
    const { props: initialProps } = screen.getByText('I agree.');

    await drawSignature();

    expect(screen.getByText('I agree.').props).toBe(initialProps);
  });
});
