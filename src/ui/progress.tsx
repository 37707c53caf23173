import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import type { AccentColor } from './palette';
import { createStyles, useColors, useFillColor } from './theme';

export interface ProgressProps {
  label: string;
  /** From 0 to 1; larger values are drawn as 1. */
  fraction: number;
  color: AccentColor | 'success' | 'ink';
}

const RING_SIZE = 96;
const RING_STROKE_WIDTH = 12;

const useStyles = createStyles((colors) => ({
  track: {
    height: 8,
    borderRadius: 2,
    overflow: 'hidden',
    flexDirection: 'row',
    backgroundColor: colors.rule,
  },
}));

function toPercent(fraction: number): number {
  return Math.min(100, Math.floor(fraction * 100));
}

export function ProgressBar({ label, fraction, color }: ProgressProps): ReactElement {
  const percent = toPercent(fraction);
  return (
    <View role="progressbar" aria-label={label} aria-valuenow={percent} style={useStyles().track}>
      <View style={[useFillColor(color), { width: `${percent}%` }]} />
    </View>
  );
}

export function ProgressRing({ label, fraction, color }: ProgressProps): ReactElement {
  const colors = useColors();
  const percent = toPercent(fraction);
  const center = RING_SIZE / 2;
  const circle = {
    cx: center,
    cy: center,
    r: center - RING_STROKE_WIDTH / 2,
    fill: 'none',
    strokeWidth: RING_STROKE_WIDTH,
  };
  const circumference = 2 * Math.PI * circle.r;
  return (
    <View role="progressbar" aria-label={label} aria-valuenow={percent}>
      <Svg aria-hidden width={RING_SIZE} height={RING_SIZE}>
        <Circle {...circle} stroke={colors.rule} />
        <Circle
          {...circle}
          stroke={colors[color]}
          strokeDasharray={[(circumference * percent) / 100, circumference]}
          transform={`rotate(-90 ${center} ${center})`}
        />
      </Svg>
    </View>
  );
}
