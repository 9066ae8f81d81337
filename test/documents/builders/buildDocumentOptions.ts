import type { DocumentOptions } from '../../../src/documents/documentInputs';
import { DEFAULT_BRANDING } from '../../../src/domain/profile/branding';

export function buildDocumentOptions(overrides: Partial<DocumentOptions> = {}): DocumentOptions {
  return {
    locale: 'en-US',
    tempUnit: 'C',
    paperSize: 'letter',
    branding: DEFAULT_BRANDING,
    invalidReadingIds: new Set(),
    photoUris: new Map(),
    appendedPageCounts: new Map(),
    ...overrides,
  };
}
