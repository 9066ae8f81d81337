export const CHANGE_ORDER_KINDS = ['charge', 'credit'] as const;
export const TAX_BASES = ['materials', 'all'] as const;

export interface MaterialLine {
  name: string;
  qty: number;
  /** What `qty` counts: "sheet", "sq ft". Omitted when there is none. */
  unit?: string;
  unitCostMinor: number;
  /** Omitted for a line that the terms' `tax` applies to. */
  isUntaxed?: boolean;
}

export interface Tax {
  ratePct: number;
  base: (typeof TAX_BASES)[number];
}

/**
 * What the client is asked to agree to. Amounts are never negative: `kind` gives the sign.
 * Terms are sealed, so an optional field is omitted, and never stored with its default.
 */
export interface ChangeOrderTerms {
  description: string;
  kind: (typeof CHANGE_ORDER_KINDS)[number];
  /** A lump sum, added to any labor and materials. Omitted when there is none. */
  flatPriceMinor?: number;
  laborHours: number;
  rateMinor: number;
  materials: MaterialLine[];
  tax: Tax | null;
  /** Days by which completion moves: positive is later, 0 is no change. */
  scheduleChangeDays: number;
  /** The effect on payments. Empty when there is none. */
  paymentChange: string;
}
