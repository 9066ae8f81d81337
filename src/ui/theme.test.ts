import { type ColorName, colors, tones } from './theme';

/** Relative luminance as WCAG 2 defines it. */
function calculateLuminance(colorName: ColorName) {
  const [red = 0, green = 0, blue = 0] = [...Buffer.from(colors[colorName].slice(1), 'hex')]
    .map((byte) => byte / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrastRatio(first: ColorName, second: ColorName) {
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
  expect(calculateContrastRatio(color, backgroundColor)).toBeGreaterThanOrEqual(7);
});

it('gives input outlines a contrast of at least 3:1', () => {
  expect(calculateContrastRatio('outline', 'surface')).toBeGreaterThanOrEqual(3);
});
