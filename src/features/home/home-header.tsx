import { router } from 'expo-router';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Settings from 'lucide-react-native/icons/settings';
import Users from 'lucide-react-native/icons/users';
import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Profile } from '@/domain/profile';
import { homeMessages } from '@/i18n/messages/home';
import { illnessMessages } from '@/i18n/messages/illness';
import { Avatar } from '@/ui/avatar';
import { IconButton } from '@/ui/button';
import { Icon } from '@/ui/icon';
import { createLazyComponent } from '@/ui/lazy-module';
import { Text } from '@/ui/text';
import { SPACE } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

const ProfileSwitcherSheet = createLazyComponent(
  () => import('./profile-switcher-sheet'),
  'ProfileSwitcherSheet',
);

const AVATAR_OVERLAP = 40;

const styles = StyleSheet.create({
  // The button extends over the avatar, whose initial must not become part of the button's label.
  heading: { flex: 1, minWidth: 0, marginLeft: -AVATAR_OVERLAP },
  switcher: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingLeft: AVATAR_OVERLAP + SPACE.xs,
  },
  actions: { flexDirection: 'row', marginRight: -SPACE.md },
});

export const HomeHeader = memo(function HomeHeader({ profile }: { profile: Profile }): ReactElement {
  const [isSwitching, setSwitching] = useState(false);
  return (
    <>
      <Avatar owner={profile} />
      <View role="heading" style={styles.heading}>
        <Touchable
          aria-label={homeMessages.switcherLabel(profile.name)}
          style={styles.switcher}
          onPress={() => setSwitching(true)}
        >
          <Text variant="value" numberOfLines={1}>
            {profile.name}
          </Text>
          <Icon glyph={ChevronDown} />
        </Touchable>
      </View>
      <View style={styles.actions}>
        <IconButton
          icon={Users}
          label={illnessMessages.household}
          onPress={() => router.navigate('/household')}
        />
        <IconButton
          icon={Settings}
          label={homeMessages.settings}
          onPress={() => router.navigate('/settings')}
        />
      </View>
      {isSwitching && <ProfileSwitcherSheet activeProfile={profile} onDismiss={() => setSwitching(false)} />}
    </>
  );
});
