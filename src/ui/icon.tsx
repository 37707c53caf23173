import type { LucideIcon } from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo, type ReactElement } from 'react';

import type { Colors, Tone } from './palette';
import { useColors } from './theme';

export type IconGlyph = LucideIcon;

export const TONE_ICONS: Record<Tone, IconGlyph> = {
  danger: TriangleAlert,
  waiting: Hourglass,
  success: CircleCheck,
};

interface IconProps {
  glyph: IconGlyph;
  color?: keyof Colors;
  size?: number;
}

const FIXED_SIZE_STYLE = { flexShrink: 0 };

/** A decorative icon, hidden from screen readers. */
export const Icon = memo(function Icon({ glyph: Glyph, color = 'ink', size = 20 }: IconProps): ReactElement {
  return <Glyph aria-hidden color={useColors()[color]} size={size} style={FIXED_SIZE_STYLE} />;
});
