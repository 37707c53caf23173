import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { commonMessages } from '@/i18n/messages/common';

import { Avatar, type Owner } from './avatar';
import { IconButton } from './button';
import { Column } from './layout';
import { navigateBack } from './navigation';
import { Text } from './text';
import { AccentContext, createStyles, useColors } from './theme';
import { ToastBar } from './toast-bar';
import { COLUMN_WIDTH, SPACE } from './tokens';

export interface ScreenProps {
  title: string;
  /** The profile whose name and colour the screen carries. */
  owner?: Owner;
  hasBackButton?: boolean;
  /** Replaces the header's back button, title and avatar. */
  header?: ReactNode;
  /** The primary action, pinned above the keyboard. */
  footer?: ReactNode;
  width?: keyof typeof COLUMN_WIDTH;
  /** False if `children` scroll by themselves, as a virtualized list does. */
  isScrollable?: boolean;
  children: ReactNode;
}

export const columnStyles = StyleSheet.create({
  normal: { width: '100%', maxWidth: COLUMN_WIDTH.normal, alignSelf: 'center' },
  wide: { width: '100%', maxWidth: COLUMN_WIDTH.wide, alignSelf: 'center' },
});

const useStyles = createStyles((colors) => ({
  fill: { flex: 1, backgroundColor: colors.ground },
  headerBand: { backgroundColor: colors.surface, borderBottomWidth: 3 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    minHeight: 60,
    paddingVertical: SPACE.xs,
    paddingHorizontal: SPACE.lg,
  },
  headerWithButton: { paddingLeft: SPACE.xs },
  content: { padding: SPACE.lg, gap: SPACE.lg },
  footerBand: { backgroundColor: colors.surface, borderTopWidth: 1, borderTopColor: colors.rule },
  footer: { paddingHorizontal: SPACE.lg, gap: SPACE.sm },
  footerWithAction: { paddingVertical: SPACE.md },
  toastWithoutAction: { marginVertical: SPACE.md },
}));

/** In a narrower window, a title in large text needs the avatar's space. */
const MIN_WIDTH_WITH_AVATAR = 350;

function HeaderAvatar({ owner }: { owner: Owner }): ReactElement | null {
  return useWindowDimensions().width < MIN_WIDTH_WITH_AVATAR ? null : <Avatar owner={owner} />;
}

/** The frame of every screen. It owns the safe areas, the keyboard inset and the column width. */
export function ScreenFrame({
  title,
  owner,
  hasBackButton = true,
  header,
  footer,
  width = 'normal',
  isScrollable = true,
  children,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const accent = owner?.color ?? 'ink';
  const column = columnStyles[width];

  return (
    <AccentContext value={accent}>
      <KeyboardAvoidingView
        role="main"
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.fill, { paddingLeft: insets.left, paddingRight: insets.right }]}
      >
        <View style={[styles.headerBand, { paddingTop: insets.top, borderBottomColor: colors[accent] }]}>
          <View style={[column, styles.header, !header && hasBackButton && styles.headerWithButton]}>
            {header ?? (
              <>
                {hasBackButton && (
                  <IconButton icon={ArrowLeft} label={commonMessages.back} onPress={navigateBack} />
                )}
                <Column basis={0}>
                  <Text variant="heading" headingLevel={1}>
                    {title}
                  </Text>
                  {owner && (
                    <Text variant="caption" color={owner.color} numberOfLines={1}>
                      {owner.name}
                    </Text>
                  )}
                </Column>
                {owner && <HeaderAvatar owner={owner} />}
              </>
            )}
          </View>
        </View>
        {isScrollable ? (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[column, styles.content]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        <View style={[!!footer && styles.footerBand, { paddingBottom: insets.bottom }]}>
          <View style={[columnStyles.normal, styles.footer, !!footer && styles.footerWithAction]}>
            <ToastBar style={!footer && styles.toastWithoutAction} />
            {footer}
          </View>
        </View>
      </KeyboardAvoidingView>
    </AccentContext>
  );
}
