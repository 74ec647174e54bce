import { darkPalette, lightPalette } from './colors';

const MIN_TEXT_CONTRAST = 4.5;

const TEXT_PAIRS = [
  ['text', 'card'],
  ['textSecondary', 'background'],
  ['textSecondary', 'tint'],
  ['placeholder', 'background'],
  ['onPrimary', 'primary'],
  ['onPrimary', 'danger'],
  ['onHeaderSecondary', 'header'],
  ['danger', 'card'],
  ['success', 'card'],
  ['warning', 'card'],
  ['ink', 'accent'],
  ['onHeader', 'toast'],
];

/** Relative luminance of a `#RRGGBB` colour, as WCAG 2 defines it. */
function getLuminance(color) {
  const [red, green, blue] = color
    .match(/\w\w/g)
    .map(hex => parseInt(hex, 16) / 255)
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(...colors) {
  const [darker, lighter] = colors.map(getLuminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

describe.each([
  ['light', lightPalette],
  ['dark', darkPalette],
])('%s palette', (_name, { colors, tones }) => {
  test.each(TEXT_PAIRS)('%s is readable on %s', (text, fill) => {
    expect(getContrast(colors[text], colors[fill])).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });

  test.each(Object.entries(tones))('tone %s is readable', (_tone, pair) => {
    expect(getContrast(pair.text, pair.fill)).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });
});
