import { useState, type ComponentRef, type ReactElement, type Ref } from 'react';
import {
  TextInput as NativeTextInput,
  View,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';

import { Text } from './text';
import { createStyles } from './theme';
import { getFontStyle, MAX_FONT_SIZE, RADIUS, SPACE, TARGET_SIZE, TYPE_SCALE } from './tokens';

export interface TextInputProps extends Omit<NativeTextInputProps, 'style'> {
  ref?: Ref<ComponentRef<typeof NativeTextInput>>;
  label: string;
  /** A unit, shown at the end of the input. */
  suffix?: string;
  /** For the one value that a form is about. */
  isLarge?: boolean;
  isInvalid?: boolean;
}

/** The frame shows the focus instead. As an inline style, this overrides the page's own focus outline. */
const NO_OUTLINE = { outlineWidth: 0 };

const useStyles = createStyles((colors) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: RADIUS,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.ink, outlineColor: colors.ink, outlineStyle: 'solid', outlineWidth: 1 },
  invalid: { borderColor: colors.danger, outlineColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TARGET_SIZE,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    color: colors.ink,
  },
  body: getFontStyle('body'),
  headline: { ...getFontStyle('headline'), minHeight: 64 },
  suffix: { paddingRight: SPACE.md, maxWidth: '50%' },
}));

export function TextInput({ label, suffix, isLarge, isInvalid, ...props }: TextInputProps): ReactElement {
  const styles = useStyles();
  const [isFocused, setFocused] = useState(false);
  const variant = isLarge ? 'headline' : 'body';
  return (
    <View style={[styles.frame, isFocused && styles.focused, isInvalid && styles.invalid]}>
      <NativeTextInput
        aria-label={suffix ? `${label} (${suffix})` : label}
        aria-invalid={isInvalid}
        // Autofill, autocorrection and cloud spell checking would copy health data out of the app.
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        maxFontSizeMultiplier={MAX_FONT_SIZE / TYPE_SCALE[variant].size}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={[styles.input, styles[variant], NO_OUTLINE]}
        {...props}
      />
      {!!suffix && (
        <Text aria-hidden variant={isLarge ? 'value' : 'body'} color="muted" style={styles.suffix}>
          {suffix}
        </Text>
      )}
    </View>
  );
}
