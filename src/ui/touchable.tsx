import type { ReactElement } from 'react';
import { Pressable, StyleSheet, type PressableProps, type ViewProps } from 'react-native';

import { TARGET_SIZE } from './tokens';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: ViewProps['style'];
  onPress(): void;
}

const styles = StyleSheet.create({
  target: { minHeight: TARGET_SIZE, minWidth: TARGET_SIZE },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});

/** The base of every control: a thumb-sized target that shows when it is pressed. */
export function Touchable({ role = 'button', style, onPress, ...props }: TouchableProps): ReactElement {
  // In a browser, Pressable handles the space bar only for the button role.
  const keyboardProps = role !== 'button' && {
    onKeyDown(event: { nativeEvent: { key: string }; preventDefault(): void }): void {
      if (event.nativeEvent.key !== ' ') return;
      event.preventDefault();
      onPress();
    },
  };
  return (
    <Pressable
      role={role}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        props.disabled && styles.disabled,
      ]}
      {...keyboardProps}
      {...props}
    />
  );
}
