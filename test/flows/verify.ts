import { act, fireEvent, screen } from '@testing-library/react-native';

/** Waits for the scanner on the Verify screen, then shows it a QR of `text`. */
export async function scanQr(text: string) {
  const scanner = await screen.findByTestId('qr-scanner');
  // A check that needs no cryptography settles in microtasks, which an asynchronous act covers.
  await act(() => {
    fireEvent(scanner, 'scan', text);
    return Promise.resolve();
  });
}
