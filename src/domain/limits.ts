/** The most characters that each kind of text field accepts. */
export const MAX_TEXT_LENGTHS = {
  name: 80,
  title: 80,
  phone: 40,
  email: 120,
  address: 160,
  reference: 60,
  notes: 5000,
  caption: 200,
  readingLabel: 40,
  description: 2000,
  materialName: 120,
  unit: 20,
  paymentChange: 300,
  paymentNote: 200,
  reason: 500,
  workSummary: 300,
  warranty: 2000,
  terms: 6000,
  paymentInstructions: 500,
  outstandingItems: 200,
} as const;

/** The largest typed amount, and the largest change-order total, in minor units. */
export const MAX_AMOUNT_MINOR = 999_999_999_999;
export const MAX_LABOR_HOURS = 10_000;
export const MAX_MATERIAL_QUANTITY = 1_000_000;
export const MAX_MATERIAL_LINE_COUNT = 50;
export const MAX_CHANGE_ORDER_PHOTO_COUNT = 8;
export const MAX_SCHEDULE_CHANGE_DAYS = 999;
export const MAX_TAX_RATE_PCT = 100;
