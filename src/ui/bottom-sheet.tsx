import { createAnimations as createCssAnimations } from '@tamagui/animations-css/extras';
import { createAnimations as createNativeAnimations } from '@tamagui/animations-react-native';
import { Configuration } from '@tamagui/core';
import { Sheet } from '@tamagui/sheet';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { Modal, Platform, StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { commonMessages } from '@/i18n/messages/common';

import { IconButton } from './button';
import { Column, Row } from './layout';
import { TamaguiScope } from './tamagui-scope';
import { Text } from './text';
import { RADIUS, SPACE } from './tokens';
import { useReducedMotion } from './use-reduced-motion';

const animationDriver = Platform.OS === 'web' ? createCssAnimations({}) : createNativeAnimations({});

const styles = StyleSheet.create({
  header: { justifyContent: 'space-between', paddingLeft: SPACE.lg, padding: SPACE.xs },
  content: { paddingHorizontal: SPACE.xs },
});

/** A modal sheet, shown for as long as it is mounted. `Modal` traps focus and handles Escape and Back. */
export function BottomSheet({
  title,
  onDismiss,
  children,
}: {
  title: string;
  onDismiss(): void;
  children: ReactNode;
}): ReactElement {
  const { height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const duration = useReducedMotion() ? 0 : 140;
  return (
    <Modal transparent statusBarTranslucent aria-label={title} onRequestClose={onDismiss}>
      <TamaguiScope>
        <Configuration animationDriver={animationDriver}>
          <Sheet
            open
            snapPointsMode="fit"
            dismissOnSnapToBottom
            transitionConfig={{ type: 'timing', duration }}
            onOpenChange={(isOpen: boolean) => isOpen || onDismiss()}
          >
            <Sheet.Overlay backgroundColor="scrim" />
            <Sheet.Container
              backgroundColor="surface"
              maxWidth={520}
              marginHorizontal="auto"
              borderTopLeftRadius={2 * RADIUS}
              borderTopRightRadius={2 * RADIUS}
              paddingBottom={insets.bottom + SPACE.sm}
            >
              <Row style={styles.header}>
                <Text variant="heading" headingLevel={2}>
                  {title}
                </Text>
                <IconButton icon={X} label={commonMessages.close} onPress={onDismiss} />
              </Row>
              <Sheet.ScrollView maxHeight={height * 0.7}>
                <Column style={styles.content}>{children}</Column>
              </Sheet.ScrollView>
            </Sheet.Container>
          </Sheet>
        </Configuration>
      </TamaguiScope>
    </Modal>
  );
}
