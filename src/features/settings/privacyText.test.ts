import { readFileSync } from 'node:fs';

const [, ...sections] = readFileSync('docs/privacy.md', 'utf8').split('\n## ');
const screenSource = readFileSync('src/features/settings/PrivacyScreen.tsx', 'utf8');

it.each(sections.map((section) => section.trim().split('\n\n')))(
  'has the text of the published section "%s"',
  (_heading, paragraph) => {
    expect(screenSource).toContain(paragraph.replaceAll('\n', ' '));
  },
);
