import { ACCENTS } from '../domain/profile/branding';
import { type ColorName, colors, tones } from './theme';

/** Relative luminance as WCAG 2 defines it. */
function calculateLuminance(hexColor: string) {
  const [red = 0, green = 0, blue = 0] = [...Buffer.from(hexColor.slice(1), 'hex')]
    .map((byte) => byte / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrastRatio(first: string, second: string) {
  const luminances = [calculateLuminance(first), calculateLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function listPairs(textColors: ColorName[], backgroundColors: ColorName[]) {
  return textColors.flatMap((color) =>
    backgroundColors.map((backgroundColor) => ({ color, backgroundColor })),
  );
}

it.each([
  ...Object.values(tones),
  ...listPairs(['text'], ['primary']),
  ...listPairs(
    ['text', 'textSecondary', 'success', 'warning', 'danger', 'info'],
    ['surface', 'surfaceMuted'],
  ),
  ...listPairs(
    ['textOnDark', 'textSecondaryOnDark', 'primary', 'successOnDark', 'dangerOnDark'],
    ['surfaceDark', 'surfaceDarkRaised', 'surfaceCamera'],
  ),
])('$color on $backgroundColor has a contrast of at least 7:1', ({ color, backgroundColor }) => {
  expect(calculateContrastRatio(colors[color], colors[backgroundColor])).toBeGreaterThanOrEqual(7);
});

it.each(Object.values(ACCENTS))(
  'text on the accent $color has a contrast of at least 7:1',
  ({ color, textColor }) => {
    expect(calculateContrastRatio(color, textColor)).toBeGreaterThanOrEqual(7);
  },
);

it('gives input outlines a contrast of at least 3:1', () => {
  expect(calculateContrastRatio(colors.outline, colors.surface)).toBeGreaterThanOrEqual(3);
});
