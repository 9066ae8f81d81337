import { act, fireEvent, screen } from '@testing-library/react-native';
import type { Services } from '../../src/services/Services';
import { createFakeServices } from '../fakes/createFakeServices';
import { renderApp } from '../renderApp';
import { pressButton } from '../userActions';

/** Waits for the scanner on the Verify screen, then shows it a QR of `text`. */
export async function scanQr(text: string) {
  const scanner = await screen.findByTestId('qr-scanner');
  // A check that needs no cryptography settles in microtasks, which an asynchronous act covers.
  await act(() => {
    fireEvent(scanner, 'scan', text);
    return Promise.resolve();
  });
}

export async function openVerify(services: Services = createFakeServices()) {
  await renderApp({ services });
  await pressButton('Verify a certificate');
}
