export type ColorScheme = 'light' | 'dark';

/** Colours of surfaces that look the same in both schemes: photos, Pro and the modal backdrop. */
const fixedColors = {
  proAccent: '#EBC680',
  onProAccent: '#16203A',
  onPro: '#FFFFFF',
  onProSecondary: '#B4BDD3',
  paywallBackground: '#16203A',
  proControlBackground: 'rgba(255, 255, 255, 0.1)',
  proSeparator: 'rgba(255, 255, 255, 0.2)',
  lockedOverlay: 'rgba(22, 32, 58, 0.62)',
  overlayFill: 'rgba(14, 12, 10, 0.62)',
  onOverlay: '#FFFFFF',
  scrim: '#0E0C0A',
  modalBackdrop: 'rgba(14, 12, 10, 0.5)',
  sliderThumb: '#FFFFFF',
  silverMedal: '#D3D3D8',
  bronzeMedal: '#E0AC86',
  transparent: 'transparent',
};

const lightColors = {
  ...fixedColors,
  screenBackground: '#F6F3EE',
  cardBackground: '#FFFFFF',
  controlBackground: '#EEE9E1',
  separator: '#E6E0D6',
  outline: '#8A8176',
  foreground: '#1C1917',
  foregroundSecondary: '#665E55',
  /** Text on a `foreground` fill. */
  onForeground: '#FFFFFF',
  /** The accent on a `foreground` fill. */
  inverseAccent: '#F58E6B',
  accent: '#B5432A',
  accentContainer: '#FBEAE2',
  onAccent: '#FFFFFF',
  proBackground: '#16203A',
  success: '#23693F',
  successContainer: '#E2F1E6',
  warning: '#80520A',
  warningContainer: '#FBF0D7',
  error: '#B3202F',
  errorContainer: '#FCE7E7',
  info: '#245BB0',
  infoContainer: '#E5EDFA',
  ratingFill: '#C27A0A',
  lockedFill: '#7D7872',
  segmentFill: '#FFFFFF',
  mapFade: 'rgba(246, 243, 238, 0.66)',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

const darkColors: Colors = {
  ...fixedColors,
  screenBackground: '#121110',
  cardBackground: '#1E1C1A',
  controlBackground: '#2B2825',
  separator: '#35312D',
  outline: '#80786E',
  foreground: '#F5F1EA',
  foregroundSecondary: '#B0A79C',
  onForeground: '#121110',
  inverseAccent: '#B5432A',
  accent: '#F58E6B',
  accentContainer: '#3A2119',
  onAccent: '#22100A',
  proBackground: '#1C2846',
  success: '#7FCF9B',
  successContainer: '#18301F',
  warning: '#EDC06C',
  warningContainer: '#33280F',
  error: '#FF959B',
  errorContainer: '#3D1A1D',
  info: '#93B8F7',
  infoContainer: '#182741',
  ratingFill: '#F2B84B',
  lockedFill: '#77726C',
  segmentFill: '#46413B',
  mapFade: 'rgba(18, 17, 16, 0.66)',
};

export const colors: Record<ColorScheme, Colors> = { light: lightColors, dark: darkColors };

const lightCategoryColors = {
  industrial: '#A35F00',
  medical: '#C42F4D',
  military: '#5F6E14',
  transport: '#2C5CC5',
  religious: '#7545B8',
  residential: '#12784F',
  leisure: '#B02F8E',
  civic: '#08728C',
  other: '#7A5C44',
};

export type CategoryColors = typeof lightCategoryColors;

export const categoryColors: Record<ColorScheme, CategoryColors> = {
  light: lightCategoryColors,
  dark: {
    industrial: '#EBA640',
    medical: '#FF8A9C',
    military: '#B8C65C',
    transport: '#88ACFF',
    religious: '#C0A0F5',
    residential: '#62CC9A',
    leisure: '#F08FD6',
    civic: '#5CC6E0',
    other: '#CFAE90',
  },
};

export const avatarTints = [
  { background: '#F5DAC6', foreground: '#7A3A14' },
  { background: '#D5E2F5', foreground: '#1F4478' },
  { background: '#E6DAF2', foreground: '#58308A' },
  { background: '#D8EAD3', foreground: '#285A24' },
  { background: '#F6D8E0', foreground: '#86264A' },
  { background: '#D0E9E8', foreground: '#14595A' },
  { background: '#DBDCF0', foreground: '#33378A' },
  { background: '#F2E5BE', foreground: '#66490A' },
] as const;

/** A tone is a text colour together with the container colour that it is legible on. */
export const tones = {
  neutral: { foreground: 'foregroundSecondary', background: 'controlBackground' },
  accent: { foreground: 'accent', background: 'accentContainer' },
  success: { foreground: 'success', background: 'successContainer' },
  warning: { foreground: 'warning', background: 'warningContainer' },
  error: { foreground: 'error', background: 'errorContainer' },
  info: { foreground: 'info', background: 'infoContainer' },
  overlay: { foreground: 'onOverlay', background: 'overlayFill' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof tones;
