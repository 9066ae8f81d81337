import { createChangeOrderNumberSchemas } from './changeOrderNumberSchemas';
import { createMaterialLineSchema } from './materialLineSchema';

it.each([
  { qty: '1,200 sq ft', unit: '', expectedMessage: 'This could mean 1200 or 1.2.' },
  { qty: '3 sheets', unit: 'sq ft', expectedMessage: 'Type only the number.' },
  { qty: 'some', unit: '', expectedMessage: 'This is not a number.' },
])('refuses the quantity "$qty" with "$expectedMessage"', ({ qty, unit, expectedMessage }) => {
  const schema = createMaterialLineSchema(createChangeOrderNumberSchemas('USD', 'en-US'));
  const line = { name: 'Felt', qty, unit, unitCost: '2', isUntaxed: false };

  expect(() => schema.validateSync(line)).toThrow(expectedMessage);
});
