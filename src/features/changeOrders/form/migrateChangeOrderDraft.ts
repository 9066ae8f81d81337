import { BLANK_MATERIAL_LINE, type ChangeOrderFormInput } from './changeOrderFormInput';

interface Version1Draft extends Omit<
  ChangeOrderFormInput,
  'flatPrice' | 'hourlyRate' | 'materials'
> {
  rateMinor: string;
  materials: Record<'name' | 'qty' | 'unitCostMinor', string>[];
}

export type StoredChangeOrderDraft = ChangeOrderFormInput | Version1Draft;

/** Version 1 named two fields "…Minor", but they held typed major units, so no amount is converted. */
export function migrateChangeOrderDraft(draft: StoredChangeOrderDraft): ChangeOrderFormInput {
  if (!('rateMinor' in draft)) return draft;
  const { rateMinor, materials, ...unchangedFields } = draft;
  return {
    ...unchangedFields,
    flatPrice: '',
    hourlyRate: rateMinor,
    materials: materials.map(({ name, qty, unitCostMinor }) => ({
      ...BLANK_MATERIAL_LINE,
      name,
      qty,
      unitCost: unitCostMinor,
    })),
  };
}
