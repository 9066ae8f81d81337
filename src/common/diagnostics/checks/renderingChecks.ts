import type { Bytes } from '../../../domain/bytes';
import { defineMessage } from '../../../domain/text/translation';
import { withGraphics } from '../../../imaging/graphics/Graphics';
import type { Services } from '../../../services/Services';
import { deleteTemporaryFile, runWithTemporaryFile } from '../../../storage/temporaryFiles';
import { assertEqual, type ContractCheck } from './ContractCheck';

/** 64×32 stored pixels with EXIF orientation 6. Upright, it is red above blue. */
const SIDEWAYS_JPEG_BASE64 =
  '/9j/4QAiRXhpZgAATU0AKgAAAAgAAQESAAMAAAABAAYAAAAAAAD/2wBDABALDA4MChAODQ4SERATGCgaGBYWGDEjJR0oOjM9PDkzODdASFxOQERXRTc4UG1RV19iZ2hnPk1xeXBkeFxlZ2P/2wBDARESEhgVGC8aGi9jQjhCY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2P/wAARCAAgAEADASIAAhEBAxEB/8QAFQABAQAAAAAAAAAAAAAAAAAAAAX/xAAUEAEAAAAAAAAAAAAAAAAAAAAA/8QAFwEBAQEBAAAAAAAAAAAAAAAAAAcFBv/EABQRAQAAAAAAAAAAAAAAAAAAAAD/2gAMAwEAAhEDEQA/AIoDLd4AAjgKgnIACwAl6jAAI4CoJyAA/9k=';

/** 16×32 pixels: red above transparent black. */
const TRANSPARENT_PNG_BASE64 =
  'iVBORw0KGgoAAAANSUhEUgAAABAAAAAgCAYAAAAbifjMAAAACXBIWXMAAAPoAAAD6AG1e1JrAAAAIUlEQVRIx2P4z8DwnxLMMGrAqAGjBgwbA0bBKBgFowAKAI48/hCaeDVyAAAAAElFTkSuQmCC';

/** A QR code with the text "diagnostics". */
const QR_PNG_BASE64 =
  'iVBORw0KGgoAAAANSUhEUgAAAOgAAADoAQMAAADfZzo7AAAABlBMVEX///8AAABVwtN+AAAACXBIWXMAAAsSAAALEgHS3X78AAAAsUlEQVRYhe2XQRLEIAgE5/+f7q0Iousme89oH6xQ7QmBqHQ4HF4NgQRiRL5WufIVGVsiD/Gd0QaW9BtZtrAXZL0/9QI+NlDlokW+toP+gY0lMqBo7zUXjlY1xppfe8HR5giLH/ScDkNLDm/V+cvaqp33tGludD/bYUzwG42NJVA+J26qHS+rWOn3kdzra6l3YtX+FlY9GePw3S11wTa2F/SC/8mGnQ3EcilxtYfD4ZV8ABr8OSp6hNO9AAAAAElFTkSuQmCC';

/** The RGBA channels of the top and the bottom half, each rounded to 0 or 1. */
const RED_ABOVE_BLUE = [1, 0, 0, 1, 0, 0, 1, 1];
const RED_ABOVE_WHITE = [1, 0, 0, 1, 1, 1, 1, 1];

/** Baseline, extended and progressive. */
const START_OF_FRAME_MARKERS = [0xffc0, 0xffc1, 0xffc2];

/** Reads the size of the stored pixels. A decoder would first apply the EXIF orientation. */
function readStoredJpegSize(bytes: Bytes): [widthPx: number, heightPx: number] {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  let offset = 2;
  while (!START_OF_FRAME_MARKERS.includes(view.getUint16(offset))) {
    offset += 2 + view.getUint16(offset + 2);
  }
  return [view.getUint16(offset + 7), view.getUint16(offset + 5)];
}

async function assertColors(
  { images }: Services,
  jpegBytes: Bytes,
  expectedChannelBits: number[],
): Promise<void> {
  const pixels = await withGraphics(images, (graphics) => {
    const canvas = graphics.createCanvas({ widthPx: 1, heightPx: 2 });
    canvas.drawBitmap(graphics.decodeBitmap(jpegBytes), canvas.bounds);
    return [...canvas.readRgbaPixels()];
  });
  const channelBits = pixels.map((channel) => Math.round(channel / 255));
  assertEqual('RGBA of the top and bottom', channelBits, expectedChannelBits);
}

async function checkResizing(services: Services): Promise<void> {
  const bytes = services.codecs.convertToBytes(SIDEWAYS_JPEG_BASE64, 'base64');
  const resizedBytes = await runWithTemporaryFile(services, { bytes, extension: 'jpg' }, (uri) =>
    services.images.resizeJpeg(uri, { maxSidePx: 32, quality: 0.8 }),
  );
  assertEqual('The stored size', readStoredJpegSize(resizedBytes), [16, 32]);
  await assertColors(services, resizedBytes, RED_ABOVE_BLUE);
}

/** Imports an image that is twice as high as wide. */
async function importImage(services: Services, base64: string, extension: string): Promise<Bytes> {
  const bytes = services.codecs.convertToBytes(base64, 'base64');
  const image = await runWithTemporaryFile(services, { bytes, extension }, (uri) =>
    services.photoLibrary.convertToJpeg(uri, { maxSidePx: 32, quality: 0.8 }),
  );
  const jpegBytes = await services.fileSystem
    .readFile(image.uri)
    .finally(() => deleteTemporaryFile(services, image.uri));
  assertEqual('The reported size', [image.widthPx, image.heightPx], [16, 32]);
  assertEqual('The stored size', readStoredJpegSize(jpegBytes), [16, 32]);
  return jpegBytes;
}

async function checkImporting(services: Services): Promise<void> {
  const uprightBytes = await importImage(services, SIDEWAYS_JPEG_BASE64, 'jpg');
  await assertColors(services, uprightBytes, RED_ABOVE_BLUE);
  const flattenedBytes = await importImage(services, TRANSPARENT_PNG_BASE64, 'png');
  await assertColors(services, flattenedBytes, RED_ABOVE_WHITE);
}

async function checkQrReading(services: Services): Promise<void> {
  const bytes = services.codecs.convertToBytes(QR_PNG_BASE64, 'base64');
  const texts = await runWithTemporaryFile(
    services,
    { bytes, extension: 'png' },
    services.qrReader.readQrTexts,
  );
  assertEqual('readQrTexts', texts, ['diagnostics']);
}

async function checkDrawing(services: Services): Promise<void> {
  const jpegBytes = await withGraphics(services.images, (graphics) => {
    const bitmap = graphics.decodeBitmap(
      services.codecs.convertToBytes(SIDEWAYS_JPEG_BASE64, 'base64'),
    );
    const canvas = graphics.createCanvas(bitmap);
    canvas.drawText('ñ', { xPx: 0, yPx: 0, fontSizePx: 24, maxWidthPx: 32, color: 'black' });
    const hasText = canvas.readRgbaPixels().some((channel) => channel > 0);
    assertEqual('hasText', hasText, true);
    canvas.drawBitmap(bitmap, canvas.bounds);
    return canvas.encodeJpeg(0.8);
  });
  assertEqual('The stored size', readStoredJpegSize(jpegBytes), [32, 64]);
  await assertColors(services, jpegBytes, RED_ABOVE_BLUE);
}

async function checkPrinting({ printer, codecs }: Services): Promise<void> {
  const pdfBytes = await printer.printPdf('<!doctype html><p>Diagnostics</p>', 'letter');
  assertEqual('The file header', codecs.convertToText(pdfBytes.subarray(0, 5), 'utf8'), '%PDF-');
}

export const RENDERING_CHECKS = {
  drawing: { label: defineMessage('Drawing on photos'), runCheck: checkDrawing },
  resizing: { label: defineMessage('Resizing photos'), runCheck: checkResizing },
  importing: { label: defineMessage('Importing photos'), runCheck: checkImporting },
  qrReading: { label: defineMessage('Reading QR images'), runCheck: checkQrReading },
  printing: { label: defineMessage('Making PDFs'), runCheck: checkPrinting },
} satisfies Record<string, ContractCheck>;
