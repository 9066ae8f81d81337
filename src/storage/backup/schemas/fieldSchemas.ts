import {
  array,
  boolean,
  type ISchema,
  number,
  object,
  type ObjectSchema,
  type Schema,
  string,
  type StringSchema,
} from 'yup';

import { CURRENCY_CODES } from '../../../domain/money/currency';
import { PAPER_SIZE_LABELS } from '../../../domain/pdf/paperSize';
import { TRADES } from '../../../domain/profile/trade';
import { TEMP_UNITS } from '../../../domain/reading/temperature';
import {
  PAYLOAD_FORMAT_VERSIONS,
  type PayloadFormatVersion,
  type Seal,
} from '../../../domain/seal';
import { LANGUAGES } from '../../../domain/text/language';

// These schemas check types, not the forms' limits: a limit that a later release tightens must not
// make an older backup invalid.

export function createEnumSchema<const Value extends string>(
  values: readonly Value[],
): StringSchema<Value> {
  return string<Value>().defined().oneOf(values);
}

/** Accepts the keys of `labels`. */
export function createKeySchema<Key extends string>(
  labels: Record<Key, unknown>,
): StringSchema<Key> {
  return createEnumSchema(Object.keys(labels) as Key[]);
}

export function createListSchema<Item>(itemSchema: ISchema<Item>): Schema<Item[]> {
  return array(itemSchema).defined();
}

export function isDateText(text: string): boolean {
  return !Number.isNaN(Date.parse(text));
}

export const textSchema = string().defined();
export const numberSchema = number().defined();
export const integerSchema = numberSchema.integer();
export const currencySchema = createEnumSchema(CURRENCY_CODES);
export const tradeSchema = createEnumSchema(TRADES);
export const tempUnitSchema = createEnumSchema(TEMP_UNITS);
export const paperSizeSchema = createKeySchema(PAPER_SIZE_LABELS);
export const languageSchema = createEnumSchema(LANGUAGES);
export const booleanSchema = boolean().defined();

/** An ISO 8601 date, or date and time. */
export const dateSchema = textSchema.test({
  name: 'date',
  skipAbsent: true,
  test: isDateText,
});

export const sealSchema: ObjectSchema<Seal> = object({
  sealHash: textSchema,
  signature: textSchema,
  publicKey: textSchema,
}).defined();

/** The fields of a `PayloadHeader` other than its `type`. */
export const payloadHeaderFields = {
  formatVersion: number<PayloadFormatVersion>().defined().oneOf(PAYLOAD_FORMAT_VERSIONS),
  keyFingerprint: textSchema,
};
