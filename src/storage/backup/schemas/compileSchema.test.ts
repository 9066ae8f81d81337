import { array, lazy, number, object, string } from 'yup';
import { compileSchema } from './compileSchema';
import {
  createEnumSchema,
  createListSchema,
  dateSchema,
  integerSchema,
  textSchema,
} from './fieldSchemas';

const colorSchema = createEnumSchema(['red', 'white']);
const pointSchema = object({ x: integerSchema }).defined();
const lazySchema = lazy((value) => (typeof value === 'string' ? dateSchema : integerSchema));

const VALID_CASES = [
  { name: 'an empty text', schema: textSchema, value: '' },
  { name: 'a date', schema: dateSchema, value: '2027-03-01' },
  { name: 'null for a nullable date', schema: dateSchema.nullable(), value: null },
  { name: 'a listed value', schema: colorSchema, value: 'red' },
  { name: 'an absent optional value', schema: colorSchema.optional(), value: undefined },
  { name: 'an absent optional object', schema: pointSchema.optional(), value: undefined },
  { name: 'null for a nullable object', schema: pointSchema.nullable(), value: null },
  { name: 'an unknown field', schema: pointSchema, value: { x: 1, y: 2 } },
  { name: 'a list of valid items', schema: createListSchema(pointSchema), value: [{ x: 1 }] },
  { name: 'a match of the schema that lazy selects', schema: lazySchema, value: 7 },
];

const INVALID_CASES = [
  { name: 'a number for a text', schema: textSchema, value: 7 },
  { name: 'null for a text', schema: textSchema, value: null },
  { name: 'an absent nullable value', schema: textSchema.nullable(), value: undefined },
  { name: 'digits for an integer', schema: integerSchema, value: '7' },
  { name: 'a fraction for an integer', schema: integerSchema, value: 1.5 },
  { name: 'a word for a date', schema: dateSchema, value: 'yesterday' },
  { name: 'an unlisted value', schema: colorSchema, value: 'blue' },
  { name: 'an excluded value', schema: string().notOneOf(['red']), value: 'red' },
  { name: 'a missing field', schema: pointSchema, value: {} },
  { name: 'a list for an object', schema: object(), value: [] },
  { name: 'an object for a list', schema: createListSchema(pointSchema), value: {} },
  { name: 'an invalid last item', schema: createListSchema(pointSchema), value: [{ x: 1 }, null] },
  { name: 'a mismatch of the schema that lazy selects', schema: lazySchema, value: 'seven' },
  { name: 'a number that fails another test', schema: number().min(1), value: 0 },
  { name: 'a list that fails its own test', schema: array(textSchema).min(1), value: [] },
];

it.each(VALID_CASES)('accepts $name, as yup does', ({ schema, value }) => {
  expect(compileSchema(schema)(value)).toBe(true);
  expect(schema.isValidSync(value, { strict: true })).toBe(true);
});

it.each(INVALID_CASES)('refuses $name, as yup does', ({ schema, value }) => {
  expect(compileSchema(schema)(value)).toBe(false);
  expect(schema.isValidSync(value, { strict: true })).toBe(false);
});
