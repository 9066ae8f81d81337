import { defineMessage } from '../text/translation';

export const TRADE_LABELS = {
  general: defineMessage('General contracting'),
  plumbing: defineMessage('Plumbing'),
  electrical: defineMessage('Electrical'),
  roofing: defineMessage('Roofing and waterproofing'),
  hvac: defineMessage('HVAC'),
  tile: defineMessage('Tile'),
  flooring: defineMessage('Flooring and epoxy'),
  painting: defineMessage('Painting'),
  landscaping: defineMessage('Landscaping'),
  remodeling: defineMessage('Remodeling'),
  mechanic: defineMessage('Mechanical repair'),
  other: defineMessage('Other trade'),
};

export type Trade = keyof typeof TRADE_LABELS;

export const TRADES = Object.keys(TRADE_LABELS) as Trade[];
