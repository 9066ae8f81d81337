import { pick } from 'es-toolkit';
import { number, object, type ObjectSchema, string } from 'yup';

import { createLumpSumSchema, formatMoneyInput } from '../../common/forms/numberSchemas';
import { createTextSchema, emailSchema, phoneSchema } from '../../common/forms/textSchemas';
import { currencySchema, tradeSchema } from '../../common/profile/profileFields';
import { type Job, JOB_TEXT_FIELDS, type JobDetails } from '../../domain/job/job';
import { MAX_TEXT_LENGTHS } from '../../domain/limits';
import type { CurrencyCode } from '../../domain/money/currency';
import type { Profile } from '../../domain/profile/profile';
import { translateMessage } from '../../domain/text/appTranslation';
import { type Language, LANGUAGES } from '../../domain/text/language';

export interface JobFormOutput extends Omit<JobDetails, 'originalPriceMinor'> {
  currency: CurrencyCode;
  /** Parsed to minor units. */
  originalPrice: number | null;
}

export type JobFormInput = Record<keyof JobFormOutput, string>;

export function createJobSchema(locale: string): ObjectSchema<JobFormOutput> {
  return object({
    clientName: createTextSchema(MAX_TEXT_LENGTHS.name).required(() =>
      translateMessage("Enter the client's name."),
    ),
    clientPhone: phoneSchema,
    clientEmail: emailSchema,
    clientLanguage: string<Language>().defined().oneOf(LANGUAGES),
    title: createTextSchema(MAX_TEXT_LENGTHS.title),
    siteLabel: createTextSchema(MAX_TEXT_LENGTHS.title),
    address: createTextSchema(MAX_TEXT_LENGTHS.address),
    reference: createTextSchema(MAX_TEXT_LENGTHS.reference),
    trade: tradeSchema,
    currency: currencySchema,
    originalPrice: number()
      .nullable()
      .defined()
      .when('currency', ([currency]) => createLumpSumSchema(currency as CurrencyCode, locale)),
    notes: createTextSchema(MAX_TEXT_LENGTHS.notes),
  });
}

export function createEmptyJobInput(
  { trade, currency }: Profile,
  clientLanguage: Language,
): JobFormInput {
  return {
    clientName: '',
    clientPhone: '',
    clientEmail: '',
    clientLanguage,
    title: '',
    siteLabel: '',
    address: '',
    reference: '',
    trade,
    currency,
    originalPrice: '',
    notes: '',
  };
}

export function convertJobToInput(job: Job, locale: string): JobFormInput {
  return {
    ...pick(job, [...JOB_TEXT_FIELDS, 'clientLanguage', 'trade', 'currency']),
    originalPrice: formatMoneyInput(job.originalPriceMinor, job.currency, locale),
  };
}

export function convertToJobDetails({
  originalPrice,
  ...fields
}: JobFormOutput): JobDetails & Pick<Job, 'currency'> {
  return { ...fields, originalPriceMinor: originalPrice };
}
