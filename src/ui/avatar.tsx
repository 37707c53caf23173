import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { AccentColor } from './palette';
import { Text } from './text';
import { useFillColor } from './theme';

/** Whose data a screen shows. */
export interface Owner {
  name: string;
  color: AccentColor;
}

const styles = StyleSheet.create({
  avatar: { width: 36, height: 36, borderRadius: 18, alignItems: 'center', justifyContent: 'center' },
  initial: { fontSize: 18, lineHeight: 24 },
});

export function Avatar({ owner }: { owner: Owner }): ReactElement {
  const [initial = ''] = owner.name;
  return (
    <View aria-hidden style={[styles.avatar, useFillColor(owner.color)]}>
      <Text variant="heading" color="inverse" allowFontScaling={false} style={styles.initial}>
        {initial.toUpperCase()}
      </Text>
    </View>
  );
}
