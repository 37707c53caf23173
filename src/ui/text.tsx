import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import type { Colors } from './palette';
import { mapRecord, useTextColor } from './theme';
import { getFontStyle, MAX_FONT_SIZE, TYPE_SCALE, type TextVariant } from './tokens';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: keyof Colors;
  headingLevel?: 1 | 2 | 3;
  isCentered?: boolean;
}

const fontStyles = StyleSheet.create(mapRecord(TYPE_SCALE, (_scale, variant) => getFontStyle(variant)));
const styles = StyleSheet.create({
  // Explicit alignment keeps right-to-left text in its place within the left-to-right layout.
  base: { flexShrink: 1, maxWidth: '100%', minWidth: 0, textAlign: 'left' },
  label: { textTransform: 'uppercase', letterSpacing: 0.6 },
  centered: { textAlign: 'center' },
});

export function Text({
  variant = 'body',
  color = 'ink',
  headingLevel,
  isCentered,
  style,
  ...props
}: TextProps): ReactElement {
  const textColor = useTextColor(color);
  return (
    <NativeText
      {...(headingLevel && { role: 'heading', 'aria-level': headingLevel })}
      maxFontSizeMultiplier={MAX_FONT_SIZE / TYPE_SCALE[variant].size}
      style={[
        styles.base,
        fontStyles[variant],
        textColor,
        variant === 'label' && styles.label,
        isCentered && styles.centered,
        style,
      ]}
      {...props}
    />
  );
}

/** Small, muted text. */
export function Caption(props: TextProps): ReactElement {
  return <Text variant="caption" color="muted" {...props} />;
}
