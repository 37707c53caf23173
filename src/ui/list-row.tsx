import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';

import type { Action } from './button';
import { Icon, type IconGlyph } from './icon';
import { Column } from './layout';
import { Caption, Text } from './text';
import { createStyles } from './theme';
import { SPACE } from './tokens';
import { Touchable } from './touchable';

interface ListRowProps extends Action {
  detail?: string;
  icon?: IconGlyph;
  /** Replaces `icon`. */
  leading?: ReactNode;
  /** Replaces the chevron; null removes it. */
  trailingIcon?: IconGlyph | null;
  isRuled?: boolean;
}

const useStyles = createStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, padding: SPACE.md, minHeight: 56 },
  ruled: { borderTopWidth: 1, borderTopColor: colors.rule },
}));

/** A row of a menu, inside a `Card` or a sheet. */
export function ListRow({
  label,
  detail,
  icon,
  leading,
  trailingIcon = ChevronRight,
  isRuled,
  onPress,
}: ListRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable onPress={onPress} style={[styles.row, isRuled && styles.ruled]}>
      {leading ?? (icon && <Icon glyph={icon} />)}
      <Column basis={0}>
        <Text variant="strong">{label}</Text>
        {!!detail && <Caption>{detail}</Caption>}
      </Column>
      {trailingIcon && <Icon glyph={trailingIcon} color="muted" />}
    </Touchable>
  );
}
