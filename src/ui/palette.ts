const light = {
  ground: '#EEF0EF',
  surface: '#FFFFFF',
  pressed: '#E1E5E4',
  ink: '#14181B',
  muted: '#515A60',
  rule: '#D0D5D5',
  /** The border of a control, with 3:1 contrast on `ground` and `surface`. */
  outline: '#7C868B',
  /** Text on any solid fill: `ink`, an accent or a tone. */
  inverse: '#FFFFFF',
  scrim: '#0B0E1099',

  danger: '#B3261E',
  dangerTint: '#FCE9E7',
  waiting: '#7A4B00',
  waitingTint: '#FFF2D4',
  success: '#14663A',
  successTint: '#E1F4E7',

  blue: '#1D4FB8',
  sky: '#09659B',
  teal: '#0B6873',
  indigo: '#43449F',
  violet: '#6A3DB5',
  plum: '#8C2F7C',
  brown: '#6E5346',
  slate: '#46586B',
  mauve: '#6F5580',
};

export type Colors = typeof light;
export type ColorScheme = 'light' | 'dark';

/** Identifies a profile or a tracker. Never red, amber or green, which are reserved for `Tone`. */
export type AccentColor =
  'blue' | 'sky' | 'teal' | 'indigo' | 'violet' | 'plum' | 'brown' | 'slate' | 'mauve';

/** Red is fever, a dose warning or deletion; amber is waiting; green is safe or done. */
export type Tone = 'danger' | 'waiting' | 'success';

const dark: Colors = {
  ground: '#0B0E10',
  surface: '#171C1F',
  pressed: '#262D31',
  ink: '#E8ECEA',
  muted: '#A3ADB2',
  rule: '#30383D',
  outline: '#6C777D',
  inverse: '#0B0E10',
  scrim: '#000000B3',

  danger: '#FF9187',
  dangerTint: '#341917',
  waiting: '#F2BD5B',
  waitingTint: '#2A2210',
  success: '#74D69C',
  successTint: '#12281C',

  blue: '#8FB0F5',
  sky: '#78BFEA',
  teal: '#6CC4CE',
  indigo: '#A4A6EE',
  violet: '#BEA0F0',
  plum: '#E09AD3',
  brown: '#CBAE9F',
  slate: '#A2B5C8',
  mauve: '#C2ABD1',
};

export const PALETTES: Record<ColorScheme, Colors> = { light, dark };
