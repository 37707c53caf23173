import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button, type Action } from './button';
import { Icon, type IconGlyph } from './icon';
import { Text } from './text';
import { createStyles } from './theme';
import { RADIUS, SPACE } from './tokens';

interface EmptyStateProps {
  icon: IconGlyph;
  title: string;
  message: string;
  action?: Action;
}

const useStyles = createStyles((colors) => ({
  frame: {
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: 32,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
  },
}));

export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactElement {
  return (
    <View style={useStyles().frame}>
      <Icon glyph={icon} color="muted" size={36} />
      <Text variant="value" isCentered>
        {title}
      </Text>
      <Text color="muted" isCentered>
        {message}
      </Text>
      {action && <Button {...action} />}
    </View>
  );
}
