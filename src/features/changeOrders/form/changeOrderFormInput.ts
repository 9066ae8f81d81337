import { formatMoneyInput } from '../../../common/forms/numberSchemas';
import { convertTaxToInput, type TaxInput } from '../../../common/tax/taxInput';
import type { ChangeOrder } from '../../../domain/changeOrder/changeOrder';
import {
  findInitialRateMinor,
  findInitialTax,
  type PricingSettings,
} from '../../../domain/changeOrder/changeOrderDefaults';
import type { ChangeOrderTerms, MaterialLine } from '../../../domain/changeOrder/changeOrderTerms';
import type { JobRecord } from '../../../domain/job/jobRecord';
import type { CurrencyCode } from '../../../domain/money/currency';
import { formatHours, formatQuantity } from '../../../domain/money/quantity';
import type { WorkTerms } from '../../../domain/suggestion/suggestion';
import { hasVisibleCharacter } from '../../../domain/text/typedText';

export type ScheduleDirection = 'none' | 'later' | 'earlier';

export interface MaterialLineInput {
  name: string;
  /** Empty means 1. */
  qty: string;
  unit: string;
  unitCost: string;
  isUntaxed: boolean;
}

/** The fields that a suggestion fills in. */
export interface WorkInput {
  description: string;
  kind: ChangeOrderTerms['kind'];
  flatPrice: string;
  laborHours: string;
  hourlyRate: string;
  materials: MaterialLineInput[];
}

/** The change order form as typed. A draft stores exactly this. */
export interface ChangeOrderFormInput extends WorkInput, TaxInput {
  /** The id of the change order, chosen before it is saved so that a draft is never saved twice. */
  id: string;
  /** May include the ids of cancelled captures and deleted photos. */
  photoIds: string[];
  scheduleDirection: ScheduleDirection;
  scheduleDays: string;
  paymentChange: string;
}

export const BLANK_MATERIAL_LINE: MaterialLineInput = {
  name: '',
  qty: '',
  unit: '',
  unitCost: '',
  isUntaxed: false,
};

/** Prefills the hourly rate and the tax. */
export function createEmptyChangeOrderInput(
  id: string,
  record: JobRecord,
  { profile, defaultTax }: PricingSettings,
  locale: string,
): ChangeOrderFormInput {
  return {
    id,
    photoIds: [],
    description: '',
    kind: 'charge',
    flatPrice: '',
    laborHours: '',
    hourlyRate: formatMoneyInput(
      findInitialRateMinor(record, profile),
      record.job.currency,
      locale,
    ),
    materials: [BLANK_MATERIAL_LINE],
    ...convertTaxToInput(findInitialTax(record, defaultTax), locale),
    scheduleDirection: 'none',
    scheduleDays: '',
    paymentChange: '',
  };
}

export function convertMaterialToInput(
  { name, qty, unit = '', unitCostMinor, isUntaxed = false }: MaterialLine,
  currencyCode: CurrencyCode,
  locale: string,
): MaterialLineInput {
  const unitCost = formatMoneyInput(unitCostMinor, currencyCode, locale);
  return { name, qty: formatQuantity(qty, locale), unit, unitCost, isUntaxed };
}

export function convertWorkToInput(
  terms: WorkTerms,
  currencyCode: CurrencyCode,
  locale: string,
): WorkInput {
  const hasRate = terms.laborHours > 0 || terms.rateMinor > 0;
  const materials = terms.materials.map((line) =>
    convertMaterialToInput(line, currencyCode, locale),
  );
  return {
    description: terms.description,
    kind: terms.kind,
    flatPrice: formatMoneyInput(terms.flatPriceMinor ?? null, currencyCode, locale),
    laborHours: terms.laborHours === 0 ? '' : formatHours(terms.laborHours, locale),
    hourlyRate: formatMoneyInput(hasRate ? terms.rateMinor : null, currencyCode, locale),
    materials: materials.length > 0 ? materials : [BLANK_MATERIAL_LINE],
  };
}

function getScheduleDirection(scheduleChangeDays: number): ScheduleDirection {
  if (scheduleChangeDays === 0) return 'none';
  return scheduleChangeDays > 0 ? 'later' : 'earlier';
}

export function convertChangeOrderToInput(
  { id, photoIds, terms }: Pick<ChangeOrder, 'id' | 'photoIds' | 'terms'>,
  currencyCode: CurrencyCode,
  locale: string,
): ChangeOrderFormInput {
  const { scheduleChangeDays } = terms;
  return {
    id,
    photoIds,
    ...convertWorkToInput(terms, currencyCode, locale),
    ...convertTaxToInput(terms.tax, locale),
    scheduleDirection: getScheduleDirection(scheduleChangeDays),
    scheduleDays: scheduleChangeDays === 0 ? '' : String(Math.abs(scheduleChangeDays)),
    paymentChange: terms.paymentChange,
  };
}

/** Whether any price field has text. The hourly rate is prefilled, so it does not count. */
export function hasPriceInput({ flatPrice, laborHours, materials }: WorkInput): boolean {
  const materialTexts = materials.flatMap(({ name, qty, unit, unitCost }) => [
    name,
    qty,
    unit,
    unitCost,
  ]);
  return [flatPrice, laborHours, ...materialTexts].some(hasVisibleCharacter);
}
