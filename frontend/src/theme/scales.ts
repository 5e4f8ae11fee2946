import { Platform, type TextStyle } from 'react-native';

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;
export type Space = keyof typeof SPACE;

export const RADIUS = { control: 12, card: 16, sheet: 20, round: 999 } as const;
export const ICON_SIZE = { chip: 14, row: 20, header: 24, tab: 26, cover: 48, empty: 64 } as const;
export const TOUCH_TARGET = 44;
export const MOTION_MS = 200;
/** On a desk, content keeps to a column. */
export const COLUMN_WIDTH = { narrow: 420, usual: 640, wide: 1200 } as const;

// A phone falls back to its own font for other scripts; a browser must be told to.
const FALLBACK = Platform.select({ web: ', system-ui, sans-serif', default: '' });

export const FONT = {
  medium: `Pretendard-Medium${FALLBACK}`,
  semiBold: `Pretendard-SemiBold${FALLBACK}`,
  bold: `Pretendard-Bold${FALLBACK}`,
};

function typeStyle(fontFamily: string, fontSize: number, lineHeight: number): TextStyle {
  return { fontFamily, fontSize, lineHeight, letterSpacing: -0.2 };
}

export const TYPE = {
  figure: typeStyle(FONT.bold, 26, 32),
  title: typeStyle(FONT.bold, 20, 27),
  header: typeStyle(FONT.bold, 18, 24),
  section: typeStyle(FONT.bold, 17, 23),
  cardTitle: typeStyle(FONT.bold, 16, 22),
  label: typeStyle(FONT.semiBold, 15, 21),
  body: typeStyle(FONT.medium, 15, 23),
  caption: typeStyle(FONT.medium, 13, 18),
  chip: typeStyle(FONT.semiBold, 12, 16),
};
