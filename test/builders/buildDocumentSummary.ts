import type { DocumentSummary } from '../../src/domain/pdf/documentSummary';

export function buildDocumentSummary(overrides: Partial<DocumentSummary> = {}): DocumentSummary {
  return {
    kind: 'jobReport',
    number: '2027-4F3A9C1E',
    businessName: 'Ridgeline Roofing',
    clientName: 'Dana Whitfield',
    date: '2027-03-01',
    currency: 'USD',
    totals: [{ name: 'authorizedChanges', amountMinor: 20_750 }],
    ...overrides,
  };
}
