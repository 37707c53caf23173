import { useLocalSearchParams } from 'expo-router';
import { useMemo, useState, type ComponentType } from 'react';

import type { Profile } from '@/domain/profile';
import { useAppSnapshot } from '@/state/app-context';
import type { AppSnapshot } from '@/state/app-store';
import { NotFoundScreen } from '@/ui/not-found-screen';

/** The app's state, together with the one profile that a screen or card is about. */
export interface ProfileContext extends AppSnapshot {
  profile: Profile;
  profileId: string;
}

export function createProfileContext(snapshot: AppSnapshot, profile: Profile): ProfileContext {
  return { ...snapshot, profile, profileId: profile.id };
}

/**
 * Binds a screen to the profile in its `profile` parameter, or else to the one that was active when the
 * screen opened. Switching profiles afterwards does not affect it.
 */
export function bindProfileContext(Component: ComponentType<{ context: ProfileContext }>): ComponentType {
  return function ProfileScreen() {
    const snapshot = useAppSnapshot();
    const [initialProfileId] = useState(snapshot.activeProfile?.id);
    const { profile: profileId = initialProfileId } = useLocalSearchParams<{ profile?: string }>();
    const context = useMemo(() => {
      const profile = snapshot.profiles.find(({ id }) => id === profileId);
      return profile && createProfileContext(snapshot, profile);
    }, [snapshot, profileId]);
    return context ? <Component key={profileId} context={context} /> : <NotFoundScreen />;
  };
}
