import { object, type ObjectSchema } from 'yup';
import { ACCENT_NAMES } from '../../../domain/profile/branding';
import type { Settings } from '../../../domain/profile/settings';
import {
  booleanSchema,
  createListSchema,
  currencySchema,
  integerSchema,
  languageSchema,
  paperSizeSchema,
  tempUnitSchema,
  textSchema,
} from './fieldSchemas';
import { businessSchema } from './partySchemas';
import { taxSchema } from './termsSchema';

export const settingsSchema: ObjectSchema<Settings> = object({
  profile: businessSchema.shape({
    currency: currencySchema,
    defaultRate: integerSchema.nullable(),
    tempUnit: tempUnitSchema,
    paperSize: paperSizeSchema,
  }),
  branding: object({
    accentName: textSchema.oneOf(ACCENT_NAMES),
    logoPngBase64: textSchema.nullable(),
  }).defined(),
  isDetailsOfferAnswered: booleanSchema,
  appLanguage: languageSchema.nullable(),
  isLockOn: booleanSchema,
  earlierKeyFingerprints: createListSchema(textSchema),
  isRapidModeOn: booleanSchema,
  signerName: textSchema,
  savedSignatureSvg: textSchema.nullable(),
  defaultTax: taxSchema,
  defaultWarranty: textSchema,
  defaultTerms: textSchema,
  paymentInstructions: textSchema,
}).defined();
