import { router, useLocalSearchParams } from 'expo-router';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';

import { eraseProfile } from '@/db/erase';
import type { Profile } from '@/domain/profile';
import { commonMessages } from '@/i18n/messages/common';
import { profileMessages } from '@/i18n/messages/profiles';
import { useAppSnapshot, useAppStore } from '@/state/app-context';
import { Button } from '@/ui/button';
import { useFeedback } from '@/ui/feedback';
import { useCloseForm } from '@/ui/form/form-screen';
import { NotFoundScreen } from '@/ui/not-found-screen';

import { ProfileForm } from './profile-form';

export function NewProfileScreen(): ReactElement {
  const { profiles } = useAppSnapshot();
  return (
    <ProfileForm>
      {profiles.length === 0 && (
        <Button
          icon={ArchiveRestore}
          label={profileMessages.restore}
          onPress={() => router.navigate('/restore')}
        />
      )}
    </ProfileForm>
  );
}

function DeleteProfileButton({ profile }: { profile: Profile }): ReactElement {
  const { database } = useAppStore();
  const { requestConfirmation, runWrite } = useFeedback();
  const closeForm = useCloseForm();

  async function deleteProfile(): Promise<void> {
    const confirmation = {
      title: profileMessages.deleteTitle(profile.name),
      message: profileMessages.deleteMessage,
      confirmLabel: commonMessages.delete,
    };
    if (!(await requestConfirmation(confirmation))) return;
    await eraseProfile(database, profile.id);
    closeForm(() => router.dismissTo('/'));
  }

  return (
    <Button
      variant="danger"
      icon={Trash}
      label={profileMessages.deleteProfile}
      onPress={() => runWrite(deleteProfile)}
    />
  );
}

export function EditProfileScreen(): ReactElement {
  const parameters = useLocalSearchParams<{ id: string }>();
  const { profiles } = useAppSnapshot();
  // Read once, so that the form stays until it has closed after deleting its profile.
  const [profile] = useState(profiles.find(({ id }) => id === parameters.id));
  if (!profile) return <NotFoundScreen />;
  return (
    <ProfileForm profile={profile}>
      <DeleteProfileButton profile={profile} />
    </ProfileForm>
  );
}
