import { buildTerms } from '../../../../test/builders/buildChangeOrder';
import { buildChangeOrderFormInput } from '../../../../test/builders/buildChangeOrderFormInput';
import type { ChangeOrderTerms } from '../../../domain/changeOrder/changeOrderTerms';
import {
  BLANK_MATERIAL_LINE,
  type ChangeOrderFormInput,
  convertChangeOrderToInput,
} from './changeOrderFormInput';
import { convertOutputToTerms, createChangeOrderSchema } from './changeOrderSchema';

const LINE = { name: 'Plywood', qty: '3', unitCostMinor: '12.50' };

function parseTerms(overrides: Partial<ChangeOrderFormInput>) {
  const output = createChangeOrderSchema('USD', 'en-US').validateSync(
    buildChangeOrderFormInput(overrides),
  );
  return convertOutputToTerms(output);
}

it.each<[Partial<ChangeOrderFormInput>, Partial<ChangeOrderTerms>]>([
  [{ laborHours: '2 h' }, { laborHours: 2 }],
  [{ laborHours: '2 hrs' }, { laborHours: 2 }],
  [{ laborHours: '1,5 Hours' }, { laborHours: 1.5 }],
  [
    { laborHours: '', rateMinor: '' },
    { laborHours: 0, rateMinor: 0 },
  ],
  [
    { laborHours: '0', rateMinor: '' },
    { laborHours: 0, rateMinor: 0 },
  ],
  [{ rateMinor: '$1,250.00' }, { rateMinor: 125_000 }],
  [{ taxBase: 'all', taxRatePct: '8.875%' }, { tax: { base: 'all', ratePct: 8.875 } }],
  [{ scheduleDirection: 'later', scheduleDays: '3 days' }, { scheduleChangeDays: 3 }],
  [{ scheduleDirection: 'earlier', scheduleDays: '1 day' }, { scheduleChangeDays: -1 }],
])('parses %j as %j', (input, expectedTerms) => {
  expect(parseTerms(input)).toMatchObject(expectedTerms);
});

it('ignores a blank material line', () => {
  const terms = parseTerms({ materials: [{ ...BLANK_MATERIAL_LINE, name: ' ' }, LINE] });

  expect(terms.materials).toEqual([{ name: 'Plywood', qty: 3, unitCostMinor: 1250 }]);
});

it('ignores the hidden tax rate while tax is off', () => {
  expect(parseTerms({ taxBase: 'none', taxRatePct: 'abc' }).tax).toBeNull();
});

it('ignores the hidden day count while the schedule is unchanged', () => {
  expect(parseTerms({ scheduleDirection: 'none', scheduleDays: '3' }).scheduleChangeDays).toBe(0);
});

it.each<[string, Partial<ChangeOrderFormInput>]>([
  ['Describe the work.', { description: ' ' }],
  ['Use 2000 characters or fewer. This has 2001.', { description: 'x'.repeat(2001) }],
  ['Enter the hourly rate.', { laborHours: '2', rateMinor: '' }],
  ['Enter 0 to 10000 hours.', { laborHours: '10001' }],
  ['This could mean 1250 or 1.25. Type the one you mean.', { laborHours: '1,250' }],
  ['Use at most two decimals.', { rateMinor: '12.505' }],
  ['Name this material.', { materials: [{ ...LINE, name: '' }] }],
  ['Enter the quantity.', { materials: [{ ...LINE, qty: '' }] }],
  ['Enter the unit cost.', { materials: [{ ...LINE, unitCostMinor: '' }] }],
  ['Enter a quantity above zero.', { materials: [{ ...LINE, qty: '0' }] }],
  ['Enter at most 1000000.', { materials: [{ ...LINE, qty: '1000001' }] }],
  [
    'A change order holds at most 50 materials.',
    { materials: Array.from({ length: 51 }, () => LINE) },
  ],
  ['Enter the tax rate.', { taxBase: 'materials' }],
  ['Enter a tax rate from 0 to 100%.', { taxBase: 'all', taxRatePct: '101' }],
  ['Enter the number of days.', { scheduleDirection: 'later' }],
  ['Enter 1 to 999 days.', { scheduleDirection: 'later', scheduleDays: '1000' }],
  ['Use a whole number.', { scheduleDirection: 'later', scheduleDays: '1.5' }],
  ['Use 300 characters or fewer. This has 301.', { paymentChange: 'x'.repeat(301) }],
])('refuses input with the message "%s"', (expectedMessage, input) => {
  expect(() => parseTerms(input)).toThrow(expectedMessage);
});

it.each([
  ['USD', 'en-US'],
  ['EUR', 'de-DE'],
  ['JPY', 'ja-JP'],
  ['KWD', 'fr-FR'],
] as const)('reads stored %s terms back unchanged in %s', (currencyCode, locale) => {
  const terms = buildTerms({
    kind: 'credit',
    laborHours: 1.125,
    tax: { base: 'materials', ratePct: 8.875 },
    scheduleChangeDays: -2,
    paymentChange: 'Deducted from the final payment',
  });
  const input = convertChangeOrderToInput(
    { id: 'item', photoIds: [], terms },
    currencyCode,
    locale,
  );

  const output = createChangeOrderSchema(currencyCode, locale).validateSync(input);

  expect(convertOutputToTerms(output)).toEqual(terms);
});
