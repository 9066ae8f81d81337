import {
  convertItemToInput,
  type ItemFormInput,
} from '../../src/features/changeOrders/form/itemFormInput';
import { buildChangeOrder } from './buildChangeOrder';

/** By default the typed form of 2 h at 85.00 plus 3 × 12.50, in en-US. */
export function buildItemFormInput(overrides: Partial<ItemFormInput> = {}): ItemFormInput {
  return { ...convertItemToInput(buildChangeOrder(), 'USD', 'en-US'), ...overrides };
}
