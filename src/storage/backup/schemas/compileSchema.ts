import { ArraySchema, type ISchema, ObjectSchema, Schema } from 'yup';
import { isDateText } from './fieldSchemas';

type Predicate = (value: unknown) => boolean;

/** By the name of a yup test. Each receives a value of its schema's type. */
const TEST_PREDICATES: Partial<Record<string, Predicate>> = {
  integer: Number.isInteger,
  date: (value) => isDateText(value as string),
};

const predicatesBySchema = new WeakMap<ISchema<unknown>, Predicate>();

function compileFields(fields: Record<string, ISchema<unknown>>): Predicate {
  const checks = Object.entries(fields).map(([name, fieldSchema]) => ({
    name,
    isValid: compileSchema(fieldSchema),
  }));
  return (value) =>
    checks.every(({ name, isValid }) => isValid((value as Record<string, unknown>)[name]));
}

/** Lists what `schema` requires of a value that is present and has the right type. */
function listConstraints(schema: Schema): Predicate[] {
  const isValidForYup: Predicate = (value) => schema.isValidSync(value, { strict: true });
  const isContainer = schema instanceof ObjectSchema || schema instanceof ArraySchema;
  if (isContainer && schema.tests.length > 0) return [isValidForYup];
  if (schema instanceof ObjectSchema) {
    return [compileFields(schema.fields as Record<string, ISchema<unknown>>)];
  }
  if (schema instanceof ArraySchema && schema.innerType) {
    const isValidItem = compileSchema(schema.innerType);
    return [(value) => (value as unknown[]).every(isValidItem)];
  }

  const { tests, oneOf, notOneOf } = schema.describe();
  if (notOneOf.length > 0) return [isValidForYup];
  const constraints = tests.map(({ name = '' }) => TEST_PREDICATES[name] ?? isValidForYup);
  return oneOf.length > 0 ? [...constraints, (value) => oneOf.includes(value)] : constraints;
}

function isResolvedSchema(schema: ISchema<unknown>): schema is Schema {
  return schema instanceof Schema;
}

function createPredicate(schema: Schema): Predicate {
  const constraints = listConstraints(schema);
  if (constraints.length === 0) return (value) => schema.isType(value);
  return (value) =>
    schema.isType(value) &&
    (value === null || value === undefined || constraints.every((isMet) => isMet(value)));
}

/**
 * Returns the equivalent of `schema.isValidSync(value, { strict: true })`, for a schema without
 * `when` or `ref`. yup itself prepares a path and an error for every field, which takes seconds
 * for a job of 1,000 photos.
 */
export function compileSchema(schema: ISchema<unknown>): Predicate {
  if (!isResolvedSchema(schema)) {
    // A lazy schema depends on its value.
    return (value) => compileSchema(schema.resolve({ value }))(value);
  }
  const predicate = predicatesBySchema.get(schema) ?? createPredicate(schema);
  predicatesBySchema.set(schema, predicate);
  return predicate;
}
