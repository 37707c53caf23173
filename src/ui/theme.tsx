import { createContext, use } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';

import { memoizeFunction } from '@/domain/memoize';

import { PALETTES, type AccentColor, type Colors, type ColorScheme } from './palette';

export const ColorSchemeContext = createContext<ColorScheme>('light');

/** The colour of primary buttons and selected choices: the colour of the screen's profile, if it has one. */
export const AccentContext = createContext<AccentColor | 'ink'>('ink');

export function useThemeScheme(): ColorScheme {
  return use(ColorSchemeContext);
}

export function useColors(): Colors {
  return PALETTES[useThemeScheme()];
}

/** Returns a hook for a style sheet that is created once per colour scheme. */
export function createStyles<Name extends string>(
  defineStyles: (colors: Colors) => Record<Name, TextStyle>,
): () => Record<Name, TextStyle> {
  const sheets: Partial<Record<ColorScheme, Record<Name, TextStyle>>> = {};
  const getSheet = (scheme: ColorScheme): Record<Name, TextStyle> =>
    (sheets[scheme] ??= StyleSheet.create(defineStyles(PALETTES[scheme])));
  return function useStyles() {
    return getSheet(useThemeScheme());
  };
}

/** Maps each value of `record`, keeping its keys. */
export function mapRecord<Key extends string, Value, Result>(
  record: Record<Key, Value>,
  mapValue: (value: Value, key: Key) => Result,
): Record<Key, Result> {
  const entries = Object.entries<Value>(record).map(([key, value]) => [key, mapValue(value, key as Key)]);
  return Object.fromEntries(entries) as Record<Key, Result>;
}

/** Returns a hook for the style of one named colour, which is created on first use. */
function createColorStyle(
  defineStyle: (color: string) => TextStyle,
): (name: keyof Colors | undefined) => TextStyle | undefined {
  const getters = mapRecord(PALETTES, (colors) =>
    memoizeFunction((name: keyof Colors) => StyleSheet.create({ style: defineStyle(colors[name]) }).style),
  );
  return function useColorStyle(name) {
    const getStyle = getters[useThemeScheme()];
    return name && getStyle(name);
  };
}

export const useTextColor = createColorStyle((color) => ({ color }));
export const useFillColor = createColorStyle((color) => ({ backgroundColor: color, borderColor: color }));
