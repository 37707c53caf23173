import { useIsFocused } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { use, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { commonMessages } from '@/i18n/messages/common';

import { Button, IconButton } from './button';
import { ToastContext, useFeedback } from './feedback';
import { Column, Row } from './layout';
import { Text } from './text';
import { useFillColors } from './theme';
import { RADIUS, SPACE } from './tokens';
import { useAnnouncement } from './use-announcement';

const styles = StyleSheet.create({
  toast: { paddingLeft: SPACE.md, paddingVertical: SPACE.xs, borderRadius: RADIUS },
});

/** Shows the current toast in the footer of the focused screen, where it covers nothing. */
export function ToastBar(): ReactElement | null {
  const currentToast = use(ToastContext);
  const toast = useIsFocused() ? currentToast : undefined;
  const { showToast } = useFeedback();
  const fills = useFillColors();
  useAnnouncement(toast?.message);
  if (!toast) return null;

  const { message, isError, action } = toast;
  return (
    <Row gap="xs" style={[styles.toast, fills[isError ? 'dangerTint' : 'pressed']]}>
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
