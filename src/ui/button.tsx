import { use, type ReactElement } from 'react';

import { Icon, type IconGlyph } from './icon';
import type { Colors } from './palette';
import { Text } from './text';
import { AccentContext, createStyles, useFillColor } from './theme';
import { RADIUS, SPACE } from './tokens';
import { Touchable } from './touchable';

export interface Action {
  label: string;
  onPress(): void;
}

interface ButtonProps extends Action {
  variant?: 'primary' | 'secondary' | 'danger' | 'quiet';
  icon?: IconGlyph;
  /** Follows `label` in the accessible name, to tell apart buttons with the same label. */
  labelContext?: string;
  isDisabled?: boolean;
  /** Inside a `Row`: shares the free width. */
  isStretched?: boolean;
}

const CONTENT_COLORS = { primary: 'inverse', secondary: 'ink', danger: 'danger', quiet: 'ink' } as const;

const useStyles = createStyles((colors) => ({
  base: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    maxWidth: '100%',
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS,
    borderWidth: 1,
  },
  primary: { minHeight: 52 },
  secondary: { borderColor: colors.outline, backgroundColor: colors.surface },
  danger: { borderColor: colors.danger },
  quiet: { borderColor: 'transparent', paddingHorizontal: SPACE.sm },
  stretched: { flexGrow: 1, alignSelf: 'stretch' },
  iconButton: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS },
}));

export function Button({
  label,
  labelContext,
  variant = 'secondary',
  icon,
  isDisabled,
  isStretched,
  onPress,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const accentFill = useFillColor(use(AccentContext));
  const color = CONTENT_COLORS[variant];
  return (
    <Touchable
      aria-label={labelContext && `${label}, ${labelContext}`}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.base,
        styles[variant],
        variant === 'primary' && accentFill,
        isStretched && styles.stretched,
      ]}
    >
      {icon && <Icon glyph={icon} color={color} />}
      <Text variant="strong" color={color} isCentered>
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends Action {
  icon: IconGlyph;
  color?: keyof Colors;
  isDisabled?: boolean;
}

export function IconButton({ label, icon, color, isDisabled, onPress }: IconButtonProps): ReactElement {
  return (
    <Touchable aria-label={label} disabled={isDisabled} onPress={onPress} style={useStyles().iconButton}>
      <Icon glyph={icon} color={color} size={22} />
    </Touchable>
  );
}
