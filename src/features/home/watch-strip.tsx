import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { QueryRunner } from '@/db/database';
import { loadProfileOverview } from '@/db/profile-overview';
import { needsAttention } from '@/domain/medication-status';
import type { Profile } from '@/domain/profile';
import { joinDetails } from '@/i18n/date-formatter';
import { describeMedicationStatus } from '@/i18n/describe-medication-status';
import { illnessMessages } from '@/i18n/messages/illness';
import { createProfileContext, type ProfileContext } from '@/tracker/profile-context';
import { Avatar } from '@/ui/avatar';
import { ListRow } from '@/ui/list-row';
import { createStyles } from '@/ui/theme';
import { RADIUS } from '@/ui/tokens';

export interface WatchedProfile {
  profile: Profile;
  label: string;
  detail: string;
}

const useStyles = createStyles((colors) => ({
  strip: { borderRadius: RADIUS, backgroundColor: colors.pressed },
}));

async function describeProfile(db: QueryRunner, context: ProfileContext): Promise<WatchedProfile[]> {
  const { profile, formatter } = context;
  const { isWatched, hasRecentFever, readings, statuses } = await loadProfileOverview(db, context);
  if (!isWatched) return [];
  const reading = hasRecentFever ? readings[0] : undefined;
  const status = statuses.find(needsAttention);
  return [
    {
      profile,
      label: joinDetails(
        profile.name,
        reading && formatter.formatTemperature(reading.valueC),
        reading && formatter.formatElapsed(reading.takenAt),
      ),
      detail: status
        ? illnessMessages.medicationState(
            status.medication.name,
            describeMedicationStatus(status, formatter).headline,
          )
        : '',
    },
  ];
}

/** Lists the other profiles that have a recent fever, a running countdown or a dose due. */
export async function loadWatchedProfiles(
  db: QueryRunner,
  context: ProfileContext,
): Promise<WatchedProfile[]> {
  const otherProfiles = context.profiles.filter(({ id }) => id !== context.profileId);
  return (
    await Promise.all(
      otherProfiles.map((profile) => describeProfile(db, createProfileContext(context, profile))),
    )
  ).flat();
}

export function WatchStrip({
  watchedProfiles,
}: {
  watchedProfiles: readonly WatchedProfile[];
}): ReactElement | null {
  const styles = useStyles();
  if (watchedProfiles.length === 0) return null;
  return (
    <View style={styles.strip}>
      {watchedProfiles.map(({ profile, label, detail }, index) => (
        <ListRow
          key={profile.id}
          isRuled={index > 0}
          leading={<Avatar owner={profile} />}
          label={label}
          detail={detail}
          onPress={() => router.navigate('/household')}
        />
      ))}
    </View>
  );
}
