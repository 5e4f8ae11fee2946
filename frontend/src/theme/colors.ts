export type Tone = 'success' | 'warning' | 'danger' | 'info' | 'neutral';

export type Stops = readonly string[];

const FIXED = {
  /** On gradients, photos and scrims, in either theme. */
  onPicture: '#FFFFFF',
  scrim: 'rgba(0, 0, 0, 0.6)',
  photoBackdrop: '#000000',
  outline: '#8C8C8C',
};

export const LIGHT = {
  ...FIXED,
  page: '#F8F8F8',
  inset: '#F3F3F3',
  card: '#FEFEFE',
  divider: '#E8E8E8',
  text: '#1A1A1A',
  secondary: '#6B6B6B',
  accent: '#4663E6',
  accentTint: '#F3F5FE',
  onAccent: '#FFFFFF',
  tabBar: '#FFFFFF',
  restingTab: '#6E7788',
  success: '#047857',
  successTint: '#D1FAE5',
  warning: '#92400E',
  warningTint: '#FEF3C7',
  danger: '#B91C1C',
  dangerTint: '#FEE2E2',
  info: '#1D4ED8',
  infoTint: '#DBEAFE',
  neutral: '#595959',
  neutralTint: '#ECECEC',
};

export type Colors = typeof LIGHT;
export type ColorName = keyof Colors;

export const DARK: Colors = {
  ...FIXED,
  page: '#121212',
  inset: '#1E1E1E',
  card: '#262626',
  divider: '#333333',
  text: '#F5F5F5',
  secondary: '#B0B0B0',
  accent: '#A78BFA',
  accentTint: '#2E2843',
  onAccent: '#121212',
  tabBar: '#1F2937',
  restingTab: '#9CA3AF',
  success: '#4ADE80',
  successTint: '#064E3B',
  warning: '#FBBF24',
  warningTint: '#78350F',
  danger: '#FCA5A5',
  dangerTint: '#7F1D1D',
  info: '#93C5FD',
  infoTint: '#1E3A8A',
  neutral: '#C7C7C7',
  neutralTint: '#383838',
};

export const MAIN_GRADIENT = ['#516CE7', '#764BA2'] as const;
export const DONE_GRADIENT = ['#047857', '#065F46'] as const;
export const WELCOME_GRADIENT = ['#667EEA', '#764BA2', '#F093FB'] as const;

const COVERS: Stops[] = [
  ['#667EEA', '#764BA2'],
  ['#F093FB', '#F5576C'],
  ['#4FACFE', '#00F2FE'],
  ['#43E97B', '#38F9D7'],
  ['#FA709A', '#FEE140'],
  ['#30CFD0', '#330867'],
  ['#C471F5', '#FA71CD'],
  ['#48C6EF', '#6F86D6'],
  ['#FEAC5E', '#C779D0'],
];

export function coverFor(id: string): Stops {
  return COVERS[parseInt(id.slice(-6), 16) % COVERS.length] ?? MAIN_GRADIENT;
}
