import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';

import { calculateAge, type Profile } from '@/domain/profile';
import { joinDetails } from '@/i18n/date-formatter';
import { homeMessages } from '@/i18n/messages/home';
import { unitMessages } from '@/i18n/messages/units';
import { useAppSnapshot, useAppStore } from '@/state/app-context';
import { Avatar } from '@/ui/avatar';
import { BottomSheet } from '@/ui/bottom-sheet';
import { useFeedback } from '@/ui/feedback';
import { ListRow } from '@/ui/list-row';

export function ProfileSwitcherSheet({
  activeProfile,
  onDismiss,
}: {
  activeProfile: Profile;
  onDismiss(): void;
}): ReactElement {
  const store = useAppStore();
  const { profiles, today } = useAppSnapshot();
  const { runWrite, showToast } = useFeedback();

  function switchProfile(activeProfileId: string): void {
    if (activeProfileId === activeProfile.id) return onDismiss();
    // A toast's follow-up action belongs to the previous profile.
    showToast(undefined);
    // The sheet stays until Home replaces it with the new profile's header, so no tap can reach the old profile.
    const request = store.saveDeviceState({ activeProfileId });
    request.catch(onDismiss);
    runWrite(() => request);
  }

  function openScreen(pathname: string): void {
    onDismiss();
    router.navigate(pathname);
  }

  return (
    <BottomSheet title={homeMessages.switchProfile} onDismiss={onDismiss}>
      {profiles.map((profile) => (
        <ListRow
          key={profile.id}
          leading={<Avatar owner={profile} />}
          label={profile.name}
          detail={joinDetails(
            profile.birthDate && unitMessages.age(calculateAge(profile.birthDate, today)),
            profile.id === activeProfile.id && homeMessages.activeProfile,
          )}
          trailingIcon={profile.id === activeProfile.id ? Check : null}
          onPress={() => switchProfile(profile.id)}
        />
      ))}
      <ListRow
        isRuled
        icon={UserPlus}
        label={homeMessages.addProfile}
        onPress={() => openScreen('/profiles/new')}
      />
      <ListRow
        isRuled
        icon={Pencil}
        label={homeMessages.editProfile}
        onPress={() => openScreen(`/profiles/${activeProfile.id}`)}
      />
    </BottomSheet>
  );
}
