import type { IncomingMessage, ServerResponse } from 'node:http';
import { text } from 'node:stream/consumers';

import type { PaperSize } from '../../src/domain/pdf/paperSize';
import { ChromiumNotFoundError } from '../node/chromium';
import { printPdf } from '../node/printPdf';
import { CHROMIUM_NOT_FOUND_STATUS, getPrintPath } from './printProtocol';
import { isLocalPageRequest } from './requestSource';

type Middleware = (request: IncomingMessage, response: ServerResponse, next: () => void) => void;

const PAPER_SIZES: PaperSize[] = ['letter', 'a4'];

async function handlePrintRequest(
  request: IncomingMessage,
  response: ServerResponse,
  paperSize: PaperSize,
): Promise<void> {
  const { host, origin } = request.headers;
  if (!isLocalPageRequest({ remoteAddress: request.socket.remoteAddress, host, origin })) {
    response.writeHead(403).end('Only the preview page on localhost may print.');
    return;
  }
  try {
    const pdf = await printPdf(await text(request), paperSize);
    response.writeHead(200, { 'Content-Type': 'application/pdf' }).end(pdf);
  } catch (error) {
    const status = error instanceof ChromiumNotFoundError ? CHROMIUM_NOT_FOUND_STATUS : 500;
    response.writeHead(status, { 'Content-Type': 'text/plain' }).end(String(error));
  }
}

/** Serves the preview's print requests, and passes every other request to `metroMiddleware`. */
export function addPrintRoute(metroMiddleware: Middleware): Middleware {
  return (request, response, next) => {
    const paperSize = PAPER_SIZES.find((size) => request.url === getPrintPath(size));
    if (request.method === 'POST' && paperSize) {
      void handlePrintRequest(request, response, paperSize);
    } else {
      metroMiddleware(request, response, next);
    }
  };
}
