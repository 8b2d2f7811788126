import { darkColors, lightColors, tones } from '@/theme/colors';

const SURFACES = ['background', 'card', 'fill'];
const TEXT_COLORS = ['text', 'muted', 'primary', 'danger', 'savings', 'earned'];
const BRAND_SURFACES = ['brand', 'brandFill', 'brandGradientStart', 'brandGradientEnd'];

const TEXT_PAIRS = [
  ...TEXT_COLORS.flatMap((foreground) => SURFACES.map((background) => [foreground, background])),
  ...Object.values(tones).flatMap(({ foreground, background }) =>
    [foreground, 'text', 'muted'].map((color) => [color, background]),
  ),
  ...BRAND_SURFACES.flatMap((background) => ['onBrand', 'onBrandMuted'].map((color) => [color, background])),
  ['brand', 'onBrand'],
  ['onPrimary', 'primary'],
  ['onDanger', 'danger'],
  ['onStamp', 'stamp'],
  ['onInverse', 'inverse'],
  ['onInversePrimary', 'inverse'],
  ['qrForeground', 'qrBackground'],
  ['qrMutedText', 'qrBackground'],
];

// WCAG 2.2, "relative luminance" and "contrast ratio".
function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test('the contrast formula gives the published ratio of #767676 on white', () => {
  expect(getContrastRatio('#767676', '#FFFFFF')).toBeCloseTo(4.54);
});

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('%s theme', (_scheme, colors) => {
  test.each(TEXT_PAIRS)('%s text on %s reaches 4.5:1', (foreground, background) => {
    expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
  });

  test.each(SURFACES)('a control outline on %s reaches 3:1', (background) => {
    expect(getContrastRatio(colors.outline, colors[background])).toBeGreaterThanOrEqual(3);
  });
});
