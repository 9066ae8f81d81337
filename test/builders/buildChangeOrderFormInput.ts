import {
  convertChangeOrderToInput,
  type ChangeOrderFormInput,
} from '../../src/features/changeOrders/form/changeOrderFormInput';
import { buildChangeOrder } from './buildChangeOrder';

/** By default the typed form of 2 h at 85.00 plus 3 × 12.50, in en-US. */
export function buildChangeOrderFormInput(
  overrides: Partial<ChangeOrderFormInput> = {},
): ChangeOrderFormInput {
  return { ...convertChangeOrderToInput(buildChangeOrder(), 'USD', 'en-US'), ...overrides };
}
