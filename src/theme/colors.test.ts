import { DARK_COLORS, FIXED_COLORS, LIGHT_COLORS, TONES } from './colors';

const MIN_CONTRAST = 4.5;
const ACCENTS = ['primary', 'matcha', 'treat', 'danger'];
const TONE_PAIRS = Object.values(TONES).map((tone) => [tone.foreground, tone.background]);
const TEXT_PAIRS = [
  ...TONE_PAIRS,
  ...TONE_PAIRS.flatMap(([, background]) => [
    ['text', background],
    ['textSecondary', background],
  ]),
  ...['text', 'textSecondary', ...ACCENTS].flatMap((foreground) => [
    [foreground, 'background'],
    [foreground, 'surface'],
  ]),
];

/** Relative luminance, as WCAG 2 defines it. */
function computeLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map((index) => parseInt(hexColor.slice(index, index + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('%s scheme', (_, colors) => {
  test.each(TEXT_PAIRS)('%s on %s passes WCAG AA', (foreground, background) => {
    expect(computeContrast(colors[foreground], colors[background])).toBeGreaterThan(MIN_CONTRAST);
  });
});

test.each([
  ['ink', 'gold'],
  ['paper', 'forest'],
])('fixed %s on %s passes WCAG AA', (foreground, background) => {
  expect(computeContrast(FIXED_COLORS[foreground], FIXED_COLORS[background])).toBeGreaterThan(
    MIN_CONTRAST,
  );
});
