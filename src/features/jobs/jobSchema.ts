import { object, type ObjectSchema, string } from 'yup';

import { createMoneySchema, formatMoneyInput } from '../../common/forms/numberSchemas';
import { createTextSchema, emailSchema, phoneSchema } from '../../common/forms/textSchemas';
import { tradeSchema } from '../../common/profile/profileFields';
import type { Job, JobDetails } from '../../domain/job/job';
import { MAX_TEXT_LENGTHS } from '../../domain/limits';
import type { CurrencyCode } from '../../domain/money/currency';
import type { Trade } from '../../domain/profile/trade';
import { type Language, LANGUAGES } from '../../domain/text/language';

export type JobFormInput = Record<keyof JobDetails, string>;

export function createJobSchema(
  currencyCode: CurrencyCode,
  locale: string,
): ObjectSchema<JobDetails> {
  return object({
    clientName: createTextSchema(MAX_TEXT_LENGTHS.name).required("Enter the client's name."),
    clientPhone: phoneSchema,
    clientEmail: emailSchema,
    clientLanguage: string<Language>().defined().oneOf(LANGUAGES),
    title: createTextSchema(MAX_TEXT_LENGTHS.title),
    siteLabel: createTextSchema(MAX_TEXT_LENGTHS.title),
    address: createTextSchema(MAX_TEXT_LENGTHS.address),
    reference: createTextSchema(MAX_TEXT_LENGTHS.reference),
    trade: tradeSchema,
    originalPriceMinor: createMoneySchema(currencyCode, locale),
    notes: createTextSchema(MAX_TEXT_LENGTHS.notes),
  });
}

export function createEmptyJobInput(trade: Trade): JobFormInput {
  return {
    clientName: '',
    clientPhone: '',
    clientEmail: '',
    clientLanguage: 'en',
    title: '',
    siteLabel: '',
    address: '',
    reference: '',
    trade,
    originalPriceMinor: '',
    notes: '',
  };
}

export function convertJobToInput(job: Job, locale: string): JobFormInput {
  return {
    clientName: job.clientName,
    clientPhone: job.clientPhone,
    clientEmail: job.clientEmail,
    clientLanguage: job.clientLanguage,
    title: job.title,
    siteLabel: job.siteLabel,
    address: job.address,
    reference: job.reference,
    trade: job.trade,
    originalPriceMinor: formatMoneyInput(job.originalPriceMinor, job.currency, locale),
    notes: job.notes,
  };
}
