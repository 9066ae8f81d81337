import {
  array,
  type ISchema,
  number,
  object,
  type ObjectSchema,
  type Schema,
  string,
  type StringSchema,
} from 'yup';

import { CURRENCY_CODES } from '../../../domain/money/currency';
import { TRADES } from '../../../domain/profile/trade';
import { type Seal, SEAL_FORMAT_VERSION } from '../../../domain/seal';

// These schemas check types, not the forms' limits: a limit that a later release tightens must not
// make an older backup invalid.

export function createEnumSchema<const Value extends string>(
  values: readonly Value[],
): StringSchema<Value> {
  return string<Value>().defined().oneOf(values);
}

export function createListSchema<Item>(itemSchema: ISchema<Item>): Schema<Item[]> {
  return array(itemSchema).defined();
}

export const textSchema = string().defined();
export const numberSchema = number().defined();
export const integerSchema = numberSchema.integer();
export const currencySchema = createEnumSchema(CURRENCY_CODES);
export const tradeSchema = createEnumSchema(TRADES);
export const tempUnitSchema = createEnumSchema(['C', 'F']);
export const paperSizeSchema = createEnumSchema(['letter', 'a4']);

/** An ISO 8601 date, or date and time. */
export const dateSchema = textSchema.test({
  name: 'date',
  skipAbsent: true,
  test: (text) => !Number.isNaN(Date.parse(text)),
});

export const sealSchema: ObjectSchema<Seal> = object({
  sealHash: textSchema,
  signature: textSchema,
  publicKey: textSchema,
}).defined();

/** The fields of a `PayloadHeader` other than its `type`. */
export const payloadHeaderFields = {
  formatVersion: number<typeof SEAL_FORMAT_VERSION>().defined().oneOf([SEAL_FORMAT_VERSION]),
  keyFingerprint: textSchema,
};
