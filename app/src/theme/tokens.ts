const light = {
  canvas: '#FBF9F2',
  raised: '#FFFFFF',
  well: '#EEEEEE',
  block: '#F1F0EF',
  rule: '#D1D1D1',
  edge: '#85838E',
  fg: '#2F2F30',
  'fg-soft': '#5F5E67',
  'fg-faint': '#6B6975',
  solid: '#2F2F30',
  'on-solid': '#FBF9F2',
  plum: '#83537D',
  'plum-wash': '#EFE7E9',
  'dawn-a': '#E9E3ED',
  'dawn-b': '#F3DFDD',
  sand: '#F3EBDD',
  good: '#2A7030',
  'good-wash': '#E6F1E0',
  caution: '#8A5200',
  'caution-wash': '#FBEED3',
  bad: '#AE3850',
  'bad-wash': '#F6E9E4',
};

export type Colour = keyof typeof light;
export type Palette = Record<Colour, string>;

const dark: Palette = {
  canvas: '#060417',
  raised: '#140E1C',
  well: '#1C1424',
  block: '#1F1E26',
  rule: '#2D2438',
  edge: '#756A82',
  fg: '#F0E8F0',
  'fg-soft': '#B5A7B5',
  'fg-faint': '#968D99',
  solid: '#FBF9F2',
  'on-solid': '#2F2F30',
  plum: '#C088A0',
  'plum-wash': '#281C30',
  'dawn-a': '#353244',
  'dawn-b': '#453640',
  sand: '#33291F',
  good: '#6FCF80',
  'good-wash': '#12261D',
  caution: '#EDB85E',
  'caution-wash': '#2E2216',
  bad: '#EC8496',
  'bad-wash': '#2C1324',
};

export const PALETTES = { light, dark };
export type Scheme = keyof typeof PALETTES;

export const SCRIMS: Record<Scheme, string> = { light: '#291A2E73', dark: '#000000A6' };
export const FLOATING_SHADOW = '0 6px 24px #291A2E2E';

export const FONT_FAMILIES = {
  400: 'Pretendard-Regular',
  500: 'Pretendard-Medium',
  600: 'Pretendard-SemiBold',
  700: 'Pretendard-Bold',
  mono: 'JetBrainsMono-Medium',
} as const;

export const TYPE_SCALE = {
  display: { size: 28, line: 38, weight: 700 },
  name: { size: 24, line: 32, weight: 500 },
  title: { size: 18, line: 26, weight: 600 },
  lead: { size: 16, line: 22, weight: 500 },
  body: { size: 15, line: 22, weight: 400 },
  sub: { size: 14, line: 20, weight: 400 },
  small: { size: 13, line: 18, weight: 500 },
  meta: { size: 12, line: 16, weight: 400 },
  tiny: { size: 11, line: 16, weight: 500 },
} as const;

/** From `wide` the side navigation replaces the tabs; from `desk` a list has room for a pane beside it. */
export const WIDTHS = { wide: 768, desk: 1280, page: 700 };

export const MOTION_MS = 200;
