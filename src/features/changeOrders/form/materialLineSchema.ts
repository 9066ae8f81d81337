import { attempt } from 'es-toolkit';
import { boolean, object, type ObjectSchema, type TestConfig } from 'yup';
import type { OptionalNumberSchema } from '../../../common/forms/numberSchemas';
import { createTextSchema } from '../../../common/forms/textSchemas';
import type { MaterialLine } from '../../../domain/changeOrder/changeOrderTerms';
import { MAX_TEXT_LENGTHS } from '../../../domain/limits';
import { translateMessage } from '../../../domain/text/appTranslation';
import { defineMessage, type Message } from '../../../domain/text/translation';
import { hasVisibleCharacter } from '../../../domain/text/typedText';
import type { MaterialLineInput } from './changeOrderFormInput';
import type { ChangeOrderNumberSchemas } from './changeOrderNumberSchemas';

export const DEFAULT_QUANTITY = 1;

/**
 * Captures the number and the unit of "3 sheets" or "12 m²". Letters that stand for a mistyped
 * digit, a thousand or a multiplication sign are no unit: "1O", "5k", "3x".
 */
const QUANTITY_WITH_UNIT_PATTERN =
  /^(\P{L}*\p{N}) *(?![okx]+$)(\p{L}[\p{L} .]*(?:[²³]|(?<=[mtd])[23])?)$/iu;

export interface MaterialLineOutput extends Omit<MaterialLineInput, 'qty' | 'unitCost'> {
  qty: number | null;
  /** In minor units. */
  unitCost: number | null;
}

/** Moves a unit that was typed after the quantity to the unit field, if that is empty. */
export function separateUnit(line: MaterialLineInput): MaterialLineInput {
  const [, qty, unit] = QUANTITY_WITH_UNIT_PATTERN.exec(line.qty.trim()) ?? [];
  return qty && unit && !hasVisibleCharacter(line.unit) ? { ...line, qty, unit } : line;
}

function isBlank(value: unknown): boolean {
  return value === '' || value === null;
}

/** Requires a field of a material line, unless the whole line is blank. */
function createRequiredTest(message: Message): TestConfig {
  return {
    name: 'requiredInLine',
    message: () => translateMessage(message),
    test: (value, { parent }: { parent: MaterialLineOutput }) =>
      !isBlank(value) || [parent.name, parent.qty, parent.unit, parent.unitCost].every(isBlank),
  };
}

/** yup reports `text` as it was typed, before `separateUnit`. The fault is in its number, or else its unit. */
function formatQuantityError(quantity: OptionalNumberSchema, text: string): string {
  const numberText = QUANTITY_WITH_UNIT_PATTERN.exec(text.trim())?.[1] ?? text;
  const [error] = attempt<unknown, Error>(() => quantity.validateSync(numberText));
  return error?.message ?? translateMessage('Type only the number. The unit has its own field.');
}

export function createMaterialLineSchema({
  quantity,
  unitCost,
}: ChangeOrderNumberSchemas): ObjectSchema<MaterialLineOutput> {
  return object({
    name: createTextSchema(MAX_TEXT_LENGTHS.materialName).test(
      createRequiredTest(defineMessage('Name this material.')),
    ),
    qty: quantity.typeError(({ originalValue }: { originalValue: string }) =>
      formatQuantityError(quantity, originalValue),
    ),
    unit: createTextSchema(MAX_TEXT_LENGTHS.unit),
    unitCost: unitCost.test(createRequiredTest(defineMessage('Enter the unit cost.'))),
    isUntaxed: boolean().required(),
  }).transform(separateUnit);
}

/** Returns null for a blank line. */
export function convertOutputToMaterial({
  name,
  qty,
  unit,
  unitCost,
  isUntaxed,
}: MaterialLineOutput): MaterialLine | null {
  if (unitCost === null) return null;
  return {
    name,
    qty: qty ?? DEFAULT_QUANTITY,
    ...(unit !== '' && { unit }),
    unitCostMinor: unitCost,
    ...(isUntaxed && { isUntaxed }),
  };
}
