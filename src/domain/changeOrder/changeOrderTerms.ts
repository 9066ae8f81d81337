export const CHANGE_ORDER_KINDS = ['charge', 'credit'] as const;
export const TAX_BASES = ['materials', 'all'] as const;

export interface MaterialLine {
  name: string;
  qty: number;
  unitCostMinor: number;
}

export interface Tax {
  ratePct: number;
  base: (typeof TAX_BASES)[number];
}

/** What the client is asked to agree to. Amounts are never negative: `kind` gives the sign. */
export interface ChangeOrderTerms {
  description: string;
  kind: (typeof CHANGE_ORDER_KINDS)[number];
  laborHours: number;
  rateMinor: number;
  materials: MaterialLine[];
  tax: Tax | null;
  /** Days by which completion moves: positive is later, 0 is no change. */
  scheduleChangeDays: number;
  /** The effect on payments. Empty when there is none. */
  paymentChange: string;
}
