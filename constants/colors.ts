const light = {
  page: '#FBF9F7',
  card: '#FFFFFF',
  inset: '#F3EFEC',
  text: '#272B2E',
  muted: '#5C666B',
  onFill: '#FFFFFF',
  hairline: '#E6E1DD',
  edge: '#858A8D',
  scrim: 'rgba(20, 19, 19, 0.45)',
  primary: '#C23B33',
  primaryTint: '#FFEDE9',
  secondary: '#0A7570',
  secondaryTint: '#DDF4F1',
  owed: '#17733F',
  owedTint: '#E2F5E8',
  owing: '#A84A08',
  owingTint: '#FFEEDD',
  error: '#B0214A',
  errorTint: '#FDE8EE',
  pending: '#7A5C00',
  pendingTint: '#FFF3C9',
  mutedTint: '#F3EFEC',
};

export type Palette = typeof light;
export type ColorName = keyof Palette;

/** The colours that come with a tint to sit on. */
export type Tone = 'primary' | 'secondary' | 'owed' | 'owing' | 'error' | 'pending' | 'muted';

const dark: Palette = {
  page: '#141313',
  card: '#201E1E',
  inset: '#2C2929',
  text: '#F6F3F1',
  muted: '#B3B9BC',
  onFill: '#1F1413',
  hairline: '#383434',
  edge: '#7F7B7A',
  scrim: 'rgba(0, 0, 0, 0.65)',
  primary: '#FF8A7D',
  primaryTint: '#45231F',
  secondary: '#56D1C7',
  secondaryTint: '#143836',
  owed: '#6BD694',
  owedTint: '#173524',
  owing: '#FFAD66',
  owingTint: '#402A15',
  error: '#FF8FAB',
  errorTint: '#451F2A',
  pending: '#F2D063',
  pendingTint: '#3A3113',
  mutedTint: '#2C2929',
};

export const PALETTES = { light, dark };

/** By join order. */
export const MEMBER_COLORS = {
  light: ['#B8402F', '#0B736E', '#1F65B8', '#6A4FC7', '#8C5E00', '#43721A', '#AE2F7F', '#52627A'],
  dark: ['#FF9C8A', '#5FD4CA', '#86BEFF', '#B7A9FF', '#F2C25C', '#A0D672', '#FA9BD0', '#B0BED4'],
};

/** The same in light and dark. */
export const BRAND = {
  gradient: ['#C9403A', '#A32C3F'],
  white: '#FFFFFF',
  ink: '#272B2E',
} as const;
