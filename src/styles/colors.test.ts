import { avatarTints, categoryColors, colors, tones, type ColorName } from './colors';

const MIN_TEXT_CONTRAST = 4.5;
const SURFACES = ['screenBackground', 'cardBackground', 'controlBackground'] as const;
const TEXT_COLORS = ['foreground', 'foregroundSecondary', 'accent'] as const;

const TEXT_PAIRS: { foreground: ColorName; background: ColorName }[] = [
  ...SURFACES.flatMap(background => TEXT_COLORS.map(foreground => ({ foreground, background }))),
  // The overlay tone is translucent, so it has no fixed contrast.
  ...Object.values(tones).filter(tone => tone !== tones.overlay),
  { foreground: 'onAccent', background: 'accent' },
  { foreground: 'onForeground', background: 'foreground' },
  { foreground: 'inverseAccent', background: 'foreground' },
  { foreground: 'onProAccent', background: 'proAccent' },
  { foreground: 'onProSecondary', background: 'proBackground' },
];

function getLuminance(hexColor: string): number {
  const [red, green, blue] = [1, 3, 5]
    .map(index => parseInt(hexColor.slice(index, index + 2), 16) / 255)
    .map(channel => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(firstColor: string, secondColor: string): number {
  const luminances = [firstColor, secondColor].map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(['light', 'dark'] as const)('the %s scheme', scheme => {
  it.each(TEXT_PAIRS)('$foreground on $background meets WCAG AA', ({ foreground, background }) => {
    expect(getContrast(colors[scheme][foreground], colors[scheme][background])).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });

  it.each(Object.entries(categoryColors[scheme]))('%s on a card meets WCAG AA', (_categoryId, color) => {
    expect(getContrast(color, colors[scheme].cardBackground)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });
});

it.each(avatarTints)('the initials on avatar tint $background meet WCAG AA', ({ foreground, background }) => {
  expect(getContrast(foreground, background)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});
