import { delay } from 'es-toolkit';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import { printer } from './printer';

jest.mock('expo-print');
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.useFakeTimers();

const PDF_BYTES = Uint8Array.of(0x25, 0x50, 0x44, 0x46);
const pdfFile = new File(Paths.cache, 'Print', 'output.pdf');

function writePdfFile() {
  pdfFile.create({ intermediates: true, overwrite: true });
  pdfFile.write(PDF_BYTES);
  return { uri: pdfFile.uri, numberOfPages: 1 };
}

function delayNextPrint(durationMs: number) {
  jest.mocked(printToFileAsync).mockImplementationOnce(() => delay(durationMs).then(writePdfFile));
}

beforeEach(() => {
  jest
    .mocked(printToFileAsync)
    .mockReset()
    .mockImplementation(() => Promise.resolve(writePdfFile()));
});

afterEach(() => jest.runAllTimersAsync());

it('returns the bytes of the PDF', async () => {
  await expect(printer.printPdf('<p>', 'letter')).resolves.toEqual(PDF_BYTES);
});

it.each([
  { paperSize: 'letter', width: 612, height: 792 },
  { paperSize: 'a4', width: 595, height: 842 },
] as const)('prints $paperSize at a fixed text zoom', async ({ paperSize, width, height }) => {
  await printer.printPdf('<p>', paperSize);

  expect(printToFileAsync).toHaveBeenCalledWith(
    expect.objectContaining({ html: '<p>', width, height, textZoom: 100 }),
  );
});

it('passes half-inch margins for iOS', async () => {
  await printer.printPdf('<p>', 'letter');

  expect(printToFileAsync).toHaveBeenCalledWith(
    expect.objectContaining({ margins: { top: 36, right: 36, bottom: 36, left: 36 } }),
  );
});

it('deletes the file of a completed print', async () => {
  await printer.printPdf('<p>', 'letter');

  expect(pdfFile.exists).toBe(false);
});

it('deletes the file of a failed print', async () => {
  jest.mocked(printToFileAsync).mockImplementation(() => {
    writePdfFile();
    return Promise.reject(new Error('Write failed'));
  });

  await expect(printer.printPdf('<p>', 'letter')).rejects.toThrow('Write failed');

  expect(pdfFile.exists).toBe(false);
});

it('deletes the file of a print that completes after the timeout', async () => {
  delayNextPrint(150_000);

  await Promise.allSettled([printer.printPdf('<p>', 'letter'), jest.runAllTimersAsync()]);

  expect(pdfFile.exists).toBe(false);
});

it('does not start a print while another is running', async () => {
  delayNextPrint(1000);

  void printer.printPdf('<p>first', 'letter');
  void printer.printPdf('<p>second', 'letter');
  await jest.advanceTimersByTimeAsync(999);

  expect(printToFileAsync).toHaveBeenCalledTimes(1);
});

it('retries a print that fails', async () => {
  jest.mocked(printToFileAsync).mockRejectedValueOnce(new Error('Write failed'));

  await expect(printer.printPdf('<p>', 'letter')).resolves.toEqual(PDF_BYTES);
});

it.each([
  { htmlLength: 200, elapsedMs: 16_000, expectedCallCount: 2 },
  { htmlLength: 4_000_000, elapsedMs: 34_000, expectedCallCount: 1 },
  { htmlLength: 4_000_000, elapsedMs: 36_000, expectedCallCount: 2 },
])(
  'has made $expectedCallCount attempts at $htmlLength characters after $elapsedMs ms',
  async ({ htmlLength, elapsedMs, expectedCallCount }) => {
    delayNextPrint(150_000);

    void printer.printPdf('x'.repeat(htmlLength), 'letter');
    await jest.advanceTimersByTimeAsync(elapsedMs);

    expect(printToFileAsync).toHaveBeenCalledTimes(expectedCallCount);
  },
);

it('abandons a print after three timeouts and runs the next', async () => {
  delayNextPrint(150_000);
  delayNextPrint(150_000);
  delayNextPrint(150_000);

  const results = Promise.allSettled([
    printer.printPdf('<p>first', 'letter'),
    printer.printPdf('<p>second', 'letter'),
  ]);
  await jest.advanceTimersByTimeAsync(91_000);

  await expect(results).resolves.toMatchObject([{ status: 'rejected' }, { status: 'fulfilled' }]);
});
