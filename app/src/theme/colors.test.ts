import { darkColors, lightColors, type ColorName } from './colors';

const TEXT_COLORS: ColorName[] = [
  'text',
  'textSecondary',
  'textMuted',
  'accentText',
  'success',
  'danger',
];
const BACKGROUND_COLORS: ColorName[] = [
  'background',
  'surface',
  'surfaceRaised',
  'accentBackground',
  'successBackground',
  'dangerBackground',
];
const COLOR_PAIRS: [ColorName, ColorName][] = [
  ...TEXT_COLORS.flatMap((text) =>
    BACKGROUND_COLORS.map((background): [ColorName, ColorName] => [text, background]),
  ),
  ['textOnAccent', 'accent'],
  ['inverseText', 'inverseBackground'],
  ['inverseText', 'danger'],
];

/** Relative luminance as WCAG 2 defines it. */
function calculateLuminance(hexColor: string) {
  const readChannel = (offset: number) => {
    const value = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * readChannel(1) + 0.7152 * readChannel(3) + 0.0722 * readChannel(5);
}

function calculateContrast(...hexColors: [string, string]) {
  const luminances = hexColors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

it.each([
  ['light', lightColors],
  ['dark', darkColors],
])('gives all text a contrast of 4.5 in the %s theme', (_scheme, colors) => {
  const failingPairs = COLOR_PAIRS.filter(
    ([text, background]) => calculateContrast(colors[text], colors[background]) < 4.5,
  );

  expect(failingPairs).toEqual([]);
});
