/** Colours that are the same in both schemes. */
const fixedColors = {
  stamp: '#F5BE55',
  onStamp: '#3D2800',
  brand: '#4C1D95',
  brandGradientStart: '#5B21B6',
  brandGradientEnd: '#3B1478',
  /** Tiles and dividers on a brand background. */
  brandFill: '#6138A2',
  onBrand: '#FFFFFF',
  onBrandMuted: '#E4DAFB',
  /** The QR panel stays black on white, which every scanner reads. */
  qrBackground: '#FFFFFF',
  qrForeground: '#000000',
  qrMutedText: '#666670',
  switchThumb: '#FFFFFF',
  backdrop: '#00000080',
};

export const lightColors = {
  ...fixedColors,
  background: '#FAFAFA',
  card: '#FFFFFF',
  fill: '#F3F3F5',
  text: '#171717',
  muted: '#666670',
  border: '#E6E6E9',
  /** Outlines of controls, which need 3:1 against their background. */
  outline: '#8B8B94',
  primary: '#6D28D9',
  primaryTint: '#F1EBFD',
  onPrimary: '#FFFFFF',
  danger: '#C81E3A',
  dangerTint: '#FDECEF',
  onDanger: '#FFFFFF',
  savings: '#13733A',
  savingsTint: '#E6F5EB',
  earned: '#8A5A00',
  earnedTint: '#FDF3DC',
  /** Toasts and the selected chip. */
  inverse: '#171717',
  onInverse: '#FFFFFF',
  onInversePrimary: '#C9B5FD',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...fixedColors,
  background: '#141415',
  card: '#1C1C1F',
  fill: '#27272A',
  text: '#EDEDED',
  muted: '#A1A1A8',
  border: '#2E2E32',
  outline: '#77777F',
  primary: '#B69CFB',
  primaryTint: '#2B2440',
  onPrimary: '#1B1033',
  danger: '#FF8193',
  dangerTint: '#3A1D23',
  onDanger: '#2B0A10',
  savings: '#5FD398',
  savingsTint: '#15301F',
  earned: '#F5BE55',
  earnedTint: '#332812',
  inverse: '#EDEDED',
  onInverse: '#171717',
  onInversePrimary: '#5B21B6',
};

/** Foreground and background pairs for tags, banners and icon tiles. */
export const tones = {
  neutral: { foreground: 'muted', background: 'fill' },
  primary: { foreground: 'primary', background: 'primaryTint' },
  danger: { foreground: 'danger', background: 'dangerTint' },
  savings: { foreground: 'savings', background: 'savingsTint' },
  earned: { foreground: 'earned', background: 'earnedTint' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof tones;
