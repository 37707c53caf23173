import type { ReactElement } from 'react';

import type { Fact } from '@/i18n/describe-illness';

import { CardSection } from './card';
import { Column } from './layout';
import { Caption, Text } from './text';

/** Labelled facts as the ruled sections of a `Card`. */
export function FactList({ facts }: { facts: readonly Fact[] }): ReactElement[] {
  return facts.map(({ label, items }) => (
    <CardSection key={label} isRuled>
      <Column gap="xs">
        <Caption variant="label">{label}</Caption>
        {items.map(({ value, details = [] }, index) => (
          <Text key={index} variant="heading">
            {value}
            {details.length > 0 && <Text>{`\n${details.join('\n')}`}</Text>}
          </Text>
        ))}
      </Column>
    </CardSection>
  ));
}
