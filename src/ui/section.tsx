import type { ReactElement, ReactNode } from 'react';

import { Column, Row } from './layout';
import { Text } from './text';
import { createStyles } from './theme';
import { SPACE } from './tokens';

const useStyles = createStyles((colors) => ({
  heading: {
    justifyContent: 'space-between',
    minHeight: 36,
    marginTop: SPACE.xs,
    borderBottomWidth: 2,
    borderBottomColor: colors.ink,
  },
}));

/** A part of a screen under a ruled heading. */
export function Section({
  title,
  action,
  children,
}: {
  title: string;
  action?: ReactNode;
  children?: ReactNode;
}): ReactElement {
  return (
    <Column gap="md">
      <Row isWrapping gap="xs" style={useStyles().heading}>
        <Text variant="heading" headingLevel={2}>
          {title}
        </Text>
        {action}
      </Row>
      {children}
    </Column>
  );
}
