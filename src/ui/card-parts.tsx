import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconGlyph } from './icon';
import type { AccentColor, Tone } from './palette';
import { Text } from './text';
import { createStyles, useFillColor } from './theme';
import { RADIUS, SPACE } from './tokens';

const useStyles = createStyles((colors) => ({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, paddingRight: 30 },
  tab: {
    width: 38,
    height: 38,
    margin: -1,
    alignItems: 'center',
    justifyContent: 'center',
    alignSelf: 'flex-start',
    borderTopLeftRadius: RADIUS,
    borderBottomRightRadius: RADIUS,
  },
  chevron: { position: 'absolute', right: SPACE.md },
  section: { flexGrow: 1, padding: SPACE.md, gap: SPACE.sm },
  ruled: { borderTopWidth: 1, borderTopColor: colors.rule },
}));

export function CardHeader({
  title,
  icon,
  accent,
  hasChevron,
}: {
  title: string;
  icon: IconGlyph;
  accent: AccentColor;
  hasChevron?: boolean;
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <View style={[styles.tab, useFillColor(accent)]}>
        <Icon glyph={icon} color="inverse" />
      </View>
      <Text variant="label">{title}</Text>
      {hasChevron && (
        <View style={styles.chevron}>
          <Icon glyph={ChevronRight} color="muted" />
        </View>
      )}
    </View>
  );
}

interface CardSectionProps {
  /** Draws a rule above the section. */
  isRuled?: boolean;
  tone?: Tone;
  children: ReactNode;
}

export function CardSection({ isRuled, tone, children }: CardSectionProps): ReactElement {
  const styles = useStyles();
  const fill = useFillColor(tone && `${tone}Tint`);
  return <View style={[styles.section, fill, isRuled && styles.ruled]}>{children}</View>;
}
