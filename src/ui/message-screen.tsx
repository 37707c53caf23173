import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { Button, type Action } from './button';
import { Icon } from './icon';
import { Text } from './text';
import { createStyles } from './theme';
import { SPACE } from './tokens';

const useStyles = createStyles((colors) => ({
  screen: { backgroundColor: colors.ground },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 480,
    gap: SPACE.lg,
    paddingHorizontal: SPACE.xl,
    paddingVertical: 64,
  },
}));

/** A full-screen explanation with one way forward. It works without the router and the store. */
export function MessageScreen({
  title,
  message,
  action,
}: {
  title: string;
  message: string;
  action: Action;
}): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView role="main" style={styles.screen} contentContainerStyle={styles.content}>
      <Icon glyph={TriangleAlert} size={40} />
      <Text variant="headline" headingLevel={1}>
        {title}
      </Text>
      <Text role="alert">{message}</Text>
      <Button variant="primary" {...action} />
    </ScrollView>
  );
}
