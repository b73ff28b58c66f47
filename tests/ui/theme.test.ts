import { BRAND_GRADIENT, DARK_THEME, LIGHT_THEME } from '@/constants/theme';

function getRelativeLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio({ foreground, background }) {
  const luminances = [foreground, background].map(getRelativeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function findPairsBelow(minimumRatio, pairs) {
  return pairs.filter((pair) => !(getContrastRatio(pair) >= minimumRatio));
}

function combineColors(foregrounds, backgrounds) {
  return foregrounds.flatMap((foreground) => backgrounds.map((background) => ({ foreground, background })));
}

test('the contrast formula matches the WCAG reference value for #767676 on white', () => {
  expect(getContrastRatio({ foreground: '#767676', background: '#FFFFFF' })).toBeCloseTo(4.54);
});

test('the dark theme’s text reaches 4.5:1 on the brand gradient', () => {
  const { text, textMuted, accent } = DARK_THEME.colors;
  expect(findPairsBelow(4.5, combineColors([text, textMuted, accent], BRAND_GRADIENT))).toEqual([]);
});

describe.each([
  ['dark', DARK_THEME],
  ['light', LIGHT_THEME],
])('%s theme', (_name, { colors, tones, levelColors, gradients }) => {
  const toneList = Object.values(tones);
  const backgrounds = [...gradients.backdrop, ...gradients.card, colors.sheet, colors.surface];

  test('every text colour reaches 4.5:1 on every background', () => {
    const pairs = combineColors(
      [colors.text, ...toneList.map((tone) => tone.foreground)],
      [...backgrounds, colors.surfaceRaised, ...toneList.map((tone) => tone.background)],
    );
    expect(findPairsBelow(4.5, pairs)).toEqual([]);
  });

  test('text on filled controls and level badges reaches 4.5:1', () => {
    const pairs = [
      { foreground: colors.onAccent, background: colors.accent },
      { foreground: colors.card, background: colors.danger },
      ...Object.values(levelColors),
    ];
    expect(findPairsBelow(4.5, pairs)).toEqual([]);
  });

  test('control outlines and the streak icon reach 3:1', () => {
    expect(findPairsBelow(3, combineColors([colors.borderStrong, colors.streak], backgrounds))).toEqual([]);
  });
});
