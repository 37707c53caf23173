import Info from 'lucide-react-native/icons/info';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, TONE_ICONS, type IconGlyph } from './icon';
import { Column } from './layout';
import type { Tone } from './palette';
import { Text } from './text';
import { useFillColor } from './theme';
import { RADIUS, SPACE } from './tokens';
import { useAnnouncement } from './use-announcement';

interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: IconGlyph;
  /** Announces `message` to screen readers when it appears. */
  isAlert?: boolean;
  children?: ReactNode;
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: SPACE.sm, padding: SPACE.md, borderRadius: RADIUS },
});

export function Notice({ message, tone, icon, isAlert, children }: NoticeProps): ReactElement {
  useAnnouncement(isAlert ? message : undefined);
  return (
    <View style={[styles.notice, useFillColor(tone ? (`${tone}Tint` as const) : 'pressed')]}>
      <Icon glyph={icon ?? (tone ? TONE_ICONS[tone] : Info)} color={tone} />
      <Column gap="sm" basis={0}>
        <Text role={isAlert ? 'alert' : undefined} variant={tone ? 'strong' : 'body'} color={tone}>
          {message}
        </Text>
        {children}
      </Column>
    </View>
  );
}
