import type { ReactElement, ReactNode } from 'react';
import { Modal, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, TONE_ICONS } from './icon';
import { Row } from './layout';
import type { Tone } from './palette';
import { Text } from './text';
import { AccentContext, createStyles, useFillColor } from './theme';
import { RADIUS, SPACE } from './tokens';

interface DialogProps {
  title: string;
  /** Prints the title on a solid band of this tone. */
  tone?: Tone;
  /** Called for the Escape key and Android's back button. */
  onDismiss(): void;
  children: ReactNode;
}

const useStyles = createStyles((colors) => ({
  scrim: {
    flex: 1,
    justifyContent: 'center',
    alignItems: 'center',
    padding: SPACE.lg,
    backgroundColor: colors.scrim,
  },
  dialog: {
    width: '100%',
    maxWidth: 440,
    flexGrow: 0,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colors.rule,
    backgroundColor: colors.surface,
  },
  title: { padding: SPACE.lg },
  plainTitle: { paddingBottom: 0 },
  body: { padding: SPACE.lg, gap: SPACE.md },
}));

/** A modal dialog, shown for as long as it is mounted. */
export function Dialog({ title, tone, onDismiss, children }: DialogProps): ReactElement {
  const styles = useStyles();
  const fill = useFillColor(tone);
  const insets = useSafeAreaInsets();
  return (
    <Modal transparent statusBarTranslucent aria-label={title} onRequestClose={onDismiss}>
      <View style={styles.scrim}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={[styles.dialog, { marginTop: insets.top, marginBottom: insets.bottom }]}
        >
          <Row style={[styles.title, tone ? fill : styles.plainTitle]}>
            {tone && <Icon glyph={TONE_ICONS[tone]} color="inverse" size={24} />}
            <Text variant="value" color={tone && 'inverse'} headingLevel={2}>
              {title}
            </Text>
          </Row>
          <View style={styles.body}>
            <AccentContext value="ink">{children}</AccentContext>
          </View>
        </ScrollView>
      </View>
    </Modal>
  );
}
