export const colors = {
  primary: '#4462D0',
  primaryFill: '#8CA9FF',
  primaryTint: '#EDF1FF',
  primaryDeepTint: '#D6DFFF',
  onPrimary: '#FFFFFF',
  cream: '#FFF8DE',
  deepCream: '#FFF2C6',
  onCream: '#854F0B',
  page: '#FFFFFF',
  card: '#F7F7F7',
  cardBorder: '#F0F0F0',
  controlBorder: '#E3E3E3',
  text: '#1A1A1A',
  textSecondary: '#666666',
  placeholder: '#6B6B6B',
  success: '#1F7A4F',
  successTint: '#E6F5ED',
  danger: '#C4382A',
  dangerTint: '#FDEAEA',
  dangerFill: '#FF9C8E',
  star: '#F6C343',
  sun: '#DB7519',
  backdrop: 'rgba(26, 26, 26, 0.42)',
  cafe: '#9A5B1E',
  restaurant: '#C4382A',
  lodging: '#6F55B5',
  park: '#1F7A4F',
  pharmacy: '#0F7B8A',
  hospital: '#B4367F',
} as const;

export type ColorName = keyof typeof colors;

export type Tone = 'neutral' | 'primary' | 'cream' | 'success' | 'danger';

/** Background and foreground pairs with a contrast ratio of at least 4.5. */
export const tones: Record<Tone, { background: ColorName; foreground: ColorName }> = {
  neutral: { background: 'card', foreground: 'textSecondary' },
  primary: { background: 'primaryTint', foreground: 'primary' },
  cream: { background: 'cream', foreground: 'onCream' },
  success: { background: 'successTint', foreground: 'success' },
  danger: { background: 'dangerTint', foreground: 'danger' },
};
