export const TRADE_LABELS = {
  general: 'General contracting',
  plumbing: 'Plumbing',
  electrical: 'Electrical',
  roofing: 'Roofing and waterproofing',
  hvac: 'HVAC',
  tile: 'Tile',
  flooring: 'Flooring and epoxy',
  painting: 'Painting',
  landscaping: 'Landscaping',
  remodeling: 'Remodeling',
  mechanic: 'Mechanical repair',
  other: 'Other trade',
} as const;

export type Trade = keyof typeof TRADE_LABELS;

export const TRADES = Object.keys(TRADE_LABELS) as Trade[];
