import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { mapRecord } from './theme';
import { scaleWithText, SPACE } from './tokens';

interface StackProps extends ViewProps {
  gap?: keyof typeof SPACE;
  /** Inside a `Row`: fills the free width, and wraps to a new line below this width. Scales with the text. */
  basis?: number;
}

const gapStyles = StyleSheet.create(mapRecord(SPACE, (gap) => ({ gap })));
const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap' },
  grid: { alignItems: 'flex-start' },
  flexible: { flexGrow: 1, flexShrink: 1 },
});

export function Column({ gap, basis, style, ...props }: StackProps): ReactElement {
  const basisStyle = basis !== undefined && [styles.flexible, { flexBasis: scaleWithText(basis) }];
  return <View style={[gap && gapStyles[gap], basisStyle, style]} {...props} />;
}

export function Row({
  isWrapping = false,
  gap = 'sm',
  style,
  ...props
}: StackProps & { isWrapping?: boolean }): ReactElement {
  return <Column gap={gap} style={[styles.row, isWrapping && styles.wrapping, style]} {...props} />;
}

/** Equal columns, as many per line as fit at `basis` or wider. */
export function Grid({ basis, children }: { basis: number; children: ReactNode }): ReactElement {
  return (
    <Row isWrapping gap="md" style={styles.grid}>
      {Children.map(children, (child) => child && <Column basis={basis}>{child}</Column>)}
    </Row>
  );
}
