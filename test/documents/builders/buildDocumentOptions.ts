import type { DocumentOptions } from '../../../src/documents/documentInputs';

export function buildDocumentOptions(overrides: Partial<DocumentOptions> = {}): DocumentOptions {
  return {
    locale: 'en-US',
    tempUnit: 'C',
    paperSize: 'letter',
    invalidReadingIds: new Set(),
    photoUris: new Map(),
    ...overrides,
  };
}
