import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';

import { loadProfileOverview } from '@/db/profile-overview';
import { doseMessages } from '@/i18n/messages/doses';
import { illnessMessages } from '@/i18n/messages/illness';
import { useAppSnapshot } from '@/state/app-context';
import { useDatabaseQuery } from '@/state/use-database-query';
import { createProfileContext } from '@/tracker/profile-context';
import { QueryResult } from '@/tracker/query-result';
import { EmptyState } from '@/ui/empty-state';
import { Grid } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { Caption } from '@/ui/text';

import { MemberCard, type MemberCardProps } from './member-card';

function MemberGrid({ members }: { members: readonly MemberCardProps[] }): ReactElement {
  return (
    <Grid basis={400}>
      {members.map((member) => (
        <MemberCard key={member.context.profileId} {...member} />
      ))}
    </Grid>
  );
}

export function HouseholdScreen(): ReactElement {
  const snapshot = useAppSnapshot();
  const query = useDatabaseQuery(
    (db) =>
      Promise.all(
        snapshot.profiles.map(async (profile) => {
          const context = createProfileContext(snapshot, profile);
          return { context, overview: await loadProfileOverview(db, context) };
        }),
      ),
    [snapshot],
  );

  return (
    <Screen title={illnessMessages.household} width="wide">
      <QueryResult query={query}>
        {(members) => {
          const watchedMembers = members.filter(({ overview }) => overview.isWatched);
          const otherMembers = members.filter(({ overview }) => !overview.isWatched);
          return (
            <>
              {watchedMembers.length > 0 ? (
                <MemberGrid members={watchedMembers} />
              ) : (
                <EmptyState
                  icon={Users}
                  title={illnessMessages.householdEmptyTitle}
                  message={illnessMessages.householdEmpty}
                />
              )}
              {watchedMembers.some(({ overview }) => overview.statuses.length > 0) && (
                <Caption>{doseMessages.basis}</Caption>
              )}
              {otherMembers.length > 0 && (
                <Section title={illnessMessages.everyoneElse}>
                  <MemberGrid members={otherMembers} />
                </Section>
              )}
            </>
          );
        }}
      </QueryResult>
    </Screen>
  );
}
