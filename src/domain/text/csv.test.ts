import { formatCsv } from './csv';

function formatCell(cell: string | number | null): string {
  return formatCsv([cell], { A: (value) => value }).slice('\uFEFFA\r\n'.length, -'\r\n'.length);
}

it('writes a byte order mark, the headings and CRLF line ends', () => {
  const csv = formatCsv(['山田', 'Muñoz'], { Row: (_name, index) => index, Name: (name) => name });

  expect(csv).toBe('\uFEFFRow,Name\r\n0,山田\r\n1,Muñoz\r\n');
});

it('writes the headings of an empty table', () => {
  expect(formatCsv([], { Name: () => '' })).toBe('\uFEFFName\r\n');
});

it.each([
  ['=1+1', `"'=1+1"`],
  ['+1', `"'+1"`],
  ['-2+3', `"'-2+3"`],
  ['@SUM(A1)', `"'@SUM(A1)"`],
  ['\tcmd', `"'\tcmd"`],
  ['  =1+1', `"'  =1+1"`],
  ['=1+1\nsecond line', `"'=1+1\nsecond line"`],
  ['-5\n+A1', `"'-5\n+A1"`],
  ['＝1+1', `"'＝1+1"`],
])('escapes the formula %j', (text, expectedCell) => {
  expect(formatCell(text)).toBe(expectedCell);
});

it.each([
  [-74.005974, '-74.005974'],
  ['-207.50', '-207.50'],
  ['-500', '-500'],
])('leaves the negative number %j unescaped', (cell, expectedCell) => {
  expect(formatCell(cell)).toBe(expectedCell);
});

it('keeps text with a quote and a comma in one cell', () => {
  expect(formatCell('3/4" pipe,=1+1')).toBe('"3/4"" pipe,=1+1"');
});

it('writes null as an empty cell', () => {
  expect(formatCell(null)).toBe('');
});
