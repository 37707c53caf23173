import type { ReactElement } from 'react';

import { Badge, type BadgeProps } from './badge';
import { Column, Row } from './layout';
import { Caption, Text } from './text';

export interface HeadlineProps {
  value: string;
  badge?: BadgeProps;
  detail?: string;
  variant?: 'headline' | 'value' | 'strong';
}

/** One prominent value, with an optional badge beside it and a line of detail below. */
export function Headline({ value, badge, detail, variant = 'headline' }: HeadlineProps): ReactElement {
  return (
    <Column>
      <Row isWrapping>
        <Text variant={variant}>{value}</Text>
        {badge && <Badge {...badge} />}
      </Row>
      {!!detail && <Caption variant={variant === 'headline' ? 'body' : 'caption'}>{detail}</Caption>}
    </Column>
  );
}
