import { formatMoneyInput } from '../../../common/forms/numberSchemas';
import type { ChangeOrder } from '../../../domain/changeOrder/changeOrder';
import type { ChangeOrderTerms, Tax } from '../../../domain/changeOrder/changeOrderTerms';
import type { JobRecord } from '../../../domain/job/jobRecord';
import type { CurrencyCode } from '../../../domain/money/currency';
import type { Profile } from '../../../domain/profile/profile';
import { formatPlainNumber } from '../../../domain/text/numberText';

export type TaxBase = Tax['base'] | 'none';
export type ScheduleDirection = 'none' | 'later' | 'earlier';
type MaterialLineInput = Record<'name' | 'qty' | 'unitCostMinor', string>;

/** The change order form as typed. A draft stores exactly this. */
export interface ChangeOrderFormInput {
  /** The id of the change order, chosen before it is saved so that a draft is never saved twice. */
  id: string;
  /** May include the ids of cancelled captures and deleted photos. */
  photoIds: string[];
  description: string;
  kind: ChangeOrderTerms['kind'];
  laborHours: string;
  rateMinor: string;
  materials: MaterialLineInput[];
  taxBase: TaxBase;
  taxRatePct: string;
  scheduleDirection: ScheduleDirection;
  scheduleDays: string;
  paymentChange: string;
}

export const BLANK_MATERIAL_LINE: MaterialLineInput = { name: '', qty: '', unitCostMinor: '' };

function convertTaxToInput(
  tax: Tax | null,
  locale: string,
): Pick<ChangeOrderFormInput, 'taxBase' | 'taxRatePct'> {
  return tax
    ? { taxBase: tax.base, taxRatePct: formatPlainNumber(tax.ratePct, locale) }
    : { taxBase: 'none', taxRatePct: '' };
}

/** The default rate is in the profile's currency, so a job in another currency does not get it. */
function findInitialRateMinor({ job, changeOrders }: JobRecord, profile: Profile): number | null {
  const lastLaborChangeOrder = changeOrders.findLast(({ terms }) => terms.laborHours > 0);
  if (lastLaborChangeOrder) return lastLaborChangeOrder.terms.rateMinor;
  return profile.currency === job.currency ? profile.defaultRate : null;
}

/** Prefills the hourly rate and the tax that the job last used. */
export function createEmptyChangeOrderInput(
  id: string,
  record: JobRecord,
  profile: Profile,
  locale: string,
): ChangeOrderFormInput {
  const rateMinor = findInitialRateMinor(record, profile);
  return {
    id,
    photoIds: [],
    description: '',
    kind: 'charge',
    laborHours: '',
    rateMinor: formatMoneyInput(rateMinor, record.job.currency, locale),
    materials: [BLANK_MATERIAL_LINE],
    ...convertTaxToInput(record.changeOrders.at(-1)?.terms.tax ?? null, locale),
    scheduleDirection: 'none',
    scheduleDays: '',
    paymentChange: '',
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
  const formatNonZero = (value: number): string =>
    value === 0 ? '' : formatPlainNumber(value, locale);
  const hasRate = terms.laborHours > 0 || terms.rateMinor > 0;
  const materials = terms.materials.map(({ name, qty, unitCostMinor }) => ({
    name,
    qty: formatPlainNumber(qty, locale),
    unitCostMinor: formatMoneyInput(unitCostMinor, currencyCode, locale),
  }));
  return {
    id,
    photoIds,
    description: terms.description,
    kind: terms.kind,
    laborHours: formatNonZero(terms.laborHours),
    rateMinor: formatMoneyInput(hasRate ? terms.rateMinor : null, currencyCode, locale),
    materials: materials.length > 0 ? materials : [BLANK_MATERIAL_LINE],
    ...convertTaxToInput(terms.tax, locale),
    scheduleDirection: getScheduleDirection(terms.scheduleChangeDays),
    scheduleDays: formatNonZero(Math.abs(terms.scheduleChangeDays)),
    paymentChange: terms.paymentChange,
  };
}

export function hasOptionalTerms(input: ChangeOrderFormInput): boolean {
  return (
    input.kind === 'credit' ||
    input.taxBase !== 'none' ||
    input.scheduleDirection !== 'none' ||
    input.paymentChange !== ''
  );
}
