const light = {
  brand: '#007B8E',
  page: '#F5F7FA',
  card: '#FFFFFF',
  inset: '#E7F5F7',
  field: '#F3F4F6',
  divider: '#E0E0E0',
  text: '#1F2937',
  textMuted: '#434E5C',
  placeholder: '#5F6B7A',
  link: '#006B7C',
  outline: '#03858C',
  onBrand: '#FFFFFF',
  brandDeep: '#005C6B',
  onBrandDeep: '#FFFFFF',
  action: '#007B8E',
  onAction: '#FFFFFF',
  ribbon: '#119FB3',
  onRibbon: '#04191D',
  danger: '#B91C1C',
  onDanger: '#FFFFFF',
  dangerSoft: '#FDECEC',
  success: '#166534',
  successSoft: '#E5F5EA',
  warning: '#854D0E',
  warningSoft: '#FFF4E6',
  discipline: {
    physio: {ink: '#1B676A', soft: '#E8F0F0'},
    slt: {ink: '#0B69D5', soft: '#E7F0FB'},
    ot: {ink: '#995F33', soft: '#F5EFEB'},
    dietitian: {ink: '#234908', soft: '#E9EDE6'},
    psychology: {ink: '#512B82', soft: '#EEEAF3'},
    arts: {ink: '#732642', soft: '#F1E9EC'},
  },
  series: {pain: '#AE5109', effort: '#007788', mood: '#493091'},
  scrim: 'rgba(4, 25, 29, 0.64)',
  halo: 'rgba(255, 255, 255, 0.1)',
  markDot: '#66D9E8',
};

export type Palette = typeof light;

const dark: Palette = {
  brand: '#0B4650',
  page: '#161C24',
  card: '#272D36',
  inset: '#253843',
  field: '#1D2229',
  divider: '#3D4654',
  text: '#F3F4F6',
  textMuted: '#C5CDD6',
  placeholder: '#A3ADBA',
  link: '#66D9E8',
  outline: '#669FA8',
  onBrand: '#FFFFFF',
  brandDeep: '#0F5A66',
  onBrandDeep: '#FFFFFF',
  action: '#66D9E8',
  onAction: '#06262C',
  ribbon: '#119FB3',
  onRibbon: '#04191D',
  danger: '#FF9B9B',
  onDanger: '#2B0A0A',
  dangerSoft: '#43292E',
  success: '#6EE7A8',
  successSoft: '#1E3B32',
  warning: '#FBC95B',
  warningSoft: '#3E3522',
  discipline: {
    physio: {ink: '#69BCBF', soft: '#2E3B44'},
    slt: {ink: '#B8CBFF', soft: '#363D4A'},
    ot: {ink: '#C29E70', soft: '#37383C'},
    dietitian: {ink: '#77F8B1', soft: '#2F4142'},
    psychology: {ink: '#B591F3', soft: '#353749'},
    arts: {ink: '#FF70A5', soft: '#3D3441'},
  },
  series: {pain: '#F67F5A', effort: '#A0E6EE', mood: '#AE94F9'},
  scrim: 'rgba(0, 0, 0, 0.72)',
  halo: 'rgba(255, 255, 255, 0.1)',
  markDot: '#66D9E8',
};

export const palettes = {light, dark};

export type ColorName = Exclude<keyof Palette, 'discipline' | 'series'>;

/** A colour for text and icons, with the pale ground that it is readable on. */
export interface Tint {
  ink: string;
  soft: string;
}
