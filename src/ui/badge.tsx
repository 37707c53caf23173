import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Tone } from './palette';
import { Text } from './text';
import { useFillColor } from './theme';

export interface BadgeProps {
  label: string;
  tone?: Tone;
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 6, paddingVertical: 2, borderRadius: 3, overflow: 'hidden' },
});

export function Badge({ label, tone }: BadgeProps): ReactElement {
  return (
    <Text variant="label" color="inverse" style={[styles.badge, useFillColor(tone ?? 'muted')]}>
      {label}
    </Text>
  );
}
