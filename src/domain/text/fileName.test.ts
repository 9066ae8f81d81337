import { createFileName } from './fileName';

it.each([
  ['José Muñoz', 'Certificate_Jose-Munoz.pdf'],
  ['O’Brien & Sons [Unit 4|B]', 'Certificate_OBrien-Sons-Unit-4-B.pdf'],
  ['../../records', 'Certificate_records.pdf'],
  ['山田太郎', 'Certificate_山田太郎.pdf'],
  ['Андрей Ёлкин', 'Certificate_Андрей-Ёлкин.pdf'],
  ['김민준', 'Certificate_김민준.pdf'],
  ['प्रिया शर्मा', 'Certificate_प्रिया-शर्मा.pdf'],
  ['\u202Eمحمد علي', 'Certificate_محمد-علي.pdf'],
  ['❤️', 'Certificate.pdf'],
  ['A'.repeat(80), `Certificate_${'A'.repeat(40)}.pdf`],
])('names the file for %p %p', (clientName, expected) => {
  expect(createFileName(['Certificate', clientName], 'pdf')).toBe(expected);
});
