import { useIsFocused } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { use, type ReactElement } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';

import { commonMessages } from '@/i18n/messages/common';

import { Button, IconButton } from './button';
import { ToastContext, useFeedback, type Toast } from './feedback';
import { Column, Row } from './layout';
import { Text } from './text';
import { useFillColor } from './theme';
import { RADIUS, SPACE } from './tokens';
import { useAnnouncement } from './use-announcement';

type ToastBarProps = Pick<ViewProps, 'style'>;

const styles = StyleSheet.create({
  toast: { paddingLeft: SPACE.md, paddingVertical: SPACE.xs, borderRadius: RADIUS },
});

function FocusedToast({ message, isError, action, style }: Toast & ToastBarProps): ReactElement | null {
  const isFocused = useIsFocused();
  const { showToast } = useFeedback();
  const fill = useFillColor(isError ? 'dangerTint' : 'pressed');
  useAnnouncement(isFocused ? message : undefined);
  if (!isFocused) return null;
  return (
    <Row gap="xs" style={[styles.toast, fill, style]}>
      <Row isWrapping basis={0}>
        <Column basis={140}>
          <Text role="alert" color={isError ? 'danger' : 'ink'} numberOfLines={3}>
            {message}
          </Text>
        </Column>
        {action && (
          <Button
            label={action.label}
            onPress={() => {
              showToast(undefined);
              action.onPress();
            }}
          />
        )}
      </Row>
      <IconButton icon={X} label={commonMessages.close} onPress={() => showToast(undefined)} />
    </Row>
  );
}

/** Shows the current toast in the footer of the focused screen, where it covers nothing. */
export function ToastBar(props: ToastBarProps): ReactElement | undefined {
  const toast = use(ToastContext);
  return toast && <FocusedToast {...toast} {...props} />;
}
