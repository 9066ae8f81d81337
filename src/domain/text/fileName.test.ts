import { createFileName } from './fileName';

it.each([
  ['José Muñoz', 'Certificate_Jose-Munoz.pdf'],
  ['O’Brien & Sons [Unit 4|B]', 'Certificate_OBrien-Sons-Unit-4-B.pdf'],
  ['../../records', 'Certificate_records.pdf'],
  ['山田太郎', 'Certificate.pdf'],
  ['A'.repeat(80), `Certificate_${'A'.repeat(40)}.pdf`],
])('names the file for %p %p', (clientName, expected) => {
  expect(createFileName(['Certificate', clientName], 'pdf')).toBe(expected);
});
