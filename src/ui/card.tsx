import { styled, View } from '@tamagui/core';

import { RADIUS } from './tokens';

export { CardHeader, CardSection } from './card-parts';

/** A label: a bordered surface that holds a `CardHeader` and `CardSection`s. */
export const Card = styled(View, {
  position: 'relative',
  backgroundColor: 'surface',
  borderColor: 'rule',
  borderStyle: 'solid',
  borderWidth: 1,
  borderRadius: RADIUS,
});
