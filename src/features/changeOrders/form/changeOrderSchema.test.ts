import { buildTerms } from '../../../../test/builders/buildChangeOrder';
import { buildChangeOrderFormInput } from '../../../../test/builders/buildChangeOrderFormInput';
import type { ChangeOrderTerms, MaterialLine } from '../../../domain/changeOrder/changeOrderTerms';
import {
  BLANK_MATERIAL_LINE,
  type ChangeOrderFormInput,
  convertChangeOrderToInput,
  type MaterialLineInput,
} from './changeOrderFormInput';
import { convertOutputToTerms, createChangeOrderSchema } from './changeOrderSchema';

const LINE = { ...BLANK_MATERIAL_LINE, name: 'Plywood', qty: '3', unitCost: '12.50' };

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
    { laborHours: '', hourlyRate: '' },
    { laborHours: 0, rateMinor: 0 },
  ],
  [
    { laborHours: '0', hourlyRate: '' },
    { laborHours: 0, rateMinor: 0 },
  ],
  [{ hourlyRate: '$1,250.00' }, { rateMinor: 125_000 }],
  [{ taxBase: 'all', taxRatePct: '8.875%' }, { tax: { base: 'all', ratePct: 8.875 } }],
  [{ taxBase: 'all', taxRatePct: '6,625' }, { tax: { base: 'all', ratePct: 6.625 } }],
  [{ flatPrice: '$350' }, { flatPriceMinor: 35_000 }],
  [{ scheduleDirection: 'later', scheduleDays: '3 days' }, { scheduleChangeDays: 3 }],
  [{ scheduleDirection: 'earlier', scheduleDays: '1 day' }, { scheduleChangeDays: -1 }],
])('parses %j as %j', (input, expectedTerms) => {
  expect(parseTerms(input)).toMatchObject(expectedTerms);
});

it('omits each optional term that has its default', () => {
  expect(parseTerms({ flatPrice: '0' })).toStrictEqual(buildTerms());
});

it.each<[Partial<MaterialLineInput>, Partial<MaterialLine>]>([
  [{ qty: '' }, { qty: 1 }],
  [{ qty: '3x' }, { qty: 3 }],
  [
    { qty: '3/4', unit: ' sheet ' },
    { qty: 0.75, unit: 'sheet' },
  ],
  [{ qty: '1 1/2 sq ft' }, { qty: 1.5, unit: 'sq ft' }],
  [{ qty: '12m²' }, { qty: 12, unit: 'm²' }],
  [{ isUntaxed: true }, { qty: 3, isUntaxed: true }],
])('parses the material %j as %j', (lineInput, expectedFields) => {
  expect(parseTerms({ materials: [{ ...LINE, ...lineInput }] }).materials).toStrictEqual([
    { name: 'Plywood', unitCostMinor: 1250, ...expectedFields },
  ]);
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
  ['Enter the hourly rate.', { laborHours: '2', hourlyRate: '' }],
  ['Enter 0 to 10000 hours.', { laborHours: '10001' }],
  ['This could mean 1250 or 1.25. Type the one you mean.', { laborHours: '1,250' }],
  ['Use at most two decimals.', { hourlyRate: '12.505' }],
  ['Name this material.', { materials: [{ ...LINE, name: '' }] }],
  ['This is not a number.', { materials: [{ ...LINE, qty: '1O' }] }],
  ['This is not a number.', { materials: [{ ...LINE, qty: '5k' }] }],
  ['This is not a number.', { materials: [{ ...LINE, qty: '1e3' }] }],
  ['Type only the number.', { materials: [{ ...LINE, qty: '3 rolls', unit: 'sheet' }] }],
  ['What do the small digits mean?', { materials: [{ ...LINE, qty: '10² ft' }] }],
  ['This is a rate.', { flatPrice: '$85/hr' }],
  ['Type it like 1.5, 1:30 or 45 min.', { laborHours: '1:5' }],
  ['Enter the unit cost.', { materials: [{ ...LINE, unitCost: '' }] }],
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
    flatPriceMinor: 35_000,
    laborHours: 80 / 60,
    materials: [
      { name: 'Gravel', qty: 1.125, unit: 'ton', unitCostMinor: 4500 },
      { name: 'Permit', qty: 1 / 3, unitCostMinor: 7500, isUntaxed: true },
    ],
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
