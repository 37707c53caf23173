import { PixelRatio, Platform, type TextStyle } from 'react-native';

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const RADIUS = 6;
export const TARGET_SIZE = 48;
export const COLUMN_WIDTH = { normal: 680, wide: 1040 } as const;
export const FONT_FAMILIES = { regular: 'Atkinson-Regular', bold: 'Atkinson-Bold' } as const;

/** Text follows the user's text size up to this many pixels, so a headline still fits a small screen. */
export const MAX_FONT_SIZE = 44;

const ROOT_FONT_SIZE = 16;

export const TYPE_SCALE = {
  headline: { size: 32, lineHeight: 1.15, weight: 'bold' },
  value: { size: 22, lineHeight: 1.2, weight: 'bold' },
  heading: { size: 18, lineHeight: 1.3, weight: 'bold' },
  strong: { size: 16, lineHeight: 1.35, weight: 'bold' },
  body: { size: 16, lineHeight: 1.4, weight: 'regular' },
  caption: { size: 14, lineHeight: 1.35, weight: 'regular' },
  label: { size: 13, lineHeight: 1.3, weight: 'bold' },
} as const;

export type TextVariant = keyof typeof TYPE_SCALE;

/** React Native's types allow only numbers, but react-native-web passes CSS lengths through. */
function toCssLength(length: string): number {
  return length as unknown as number;
}

/** Returns a length that grows with the user's text size. */
export function scaleWithText(pixels: number): number {
  return Platform.OS === 'web'
    ? toCssLength(`${pixels / ROOT_FONT_SIZE}rem`)
    : pixels * PixelRatio.getFontScale();
}

export function getFontStyle(variant: TextVariant): TextStyle {
  const { size, lineHeight, weight } = TYPE_SCALE[variant];
  if (Platform.OS !== 'web')
    return { fontFamily: FONT_FAMILIES[weight], fontSize: size, lineHeight: size * lineHeight };
  return {
    fontFamily: `${FONT_FAMILIES[weight]}, system-ui, sans-serif`,
    fontSize: toCssLength(`min(${scaleWithText(size)}, ${MAX_FONT_SIZE}px)`),
    lineHeight: toCssLength(`${lineHeight}em`),
  };
}
