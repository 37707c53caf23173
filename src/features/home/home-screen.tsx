import { compareStructural } from 'mobx';
import { memo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { QueryRunner } from '@/db/database';
import { homeMessages } from '@/i18n/messages/home';
import { useAppSnapshot } from '@/state/app-context';
import { useDatabaseQuery } from '@/state/use-database-query';
import { IllnessFooter } from '@/tracker/illness/illness-footer';
import { createProfileContext, type ProfileContext } from '@/tracker/profile-context';
import { QueryResult } from '@/tracker/query-result';
import { useRegistry } from '@/tracker/registry';
import type { TrackerCardProps, TrackerDefinition } from '@/tracker/tracker-definition';
import { Button } from '@/ui/button';
import { Row } from '@/ui/layout';
import { createLazyComponent } from '@/ui/lazy-module';
import { Screen } from '@/ui/screen';

import { loadHomeCards, type HomeCardData } from './home-cards';
import { HomeHeader } from './home-header';
import { IllnessLinks } from './illness-links';
import { loadWatchedProfiles, WatchStrip, type WatchedProfile } from './watch-strip';

interface HomeData {
  context: ProfileContext;
  cards: HomeCardData[];
  watchedProfiles: WatchedProfile[];
}

const CardChooserSheet = createLazyComponent(() => import('./card-chooser-sheet'), 'CardChooserSheet');

const styles = StyleSheet.create({ grid: { alignItems: 'stretch' } });

async function loadHome(
  db: QueryRunner,
  trackers: readonly TrackerDefinition[],
  context: ProfileContext,
): Promise<HomeData> {
  const [cards, watchedProfiles] = await Promise.all([
    loadHomeCards(db, trackers, context),
    loadWatchedProfiles(db, context),
  ]);
  return { context, cards, watchedProfiles };
}

/** Compared by value, so that a commit renders only the card whose summary it changed. */
const HomeCard = memo(function HomeCard(props: TrackerCardProps<unknown>): ReactElement {
  return <props.tracker.Card {...props} />;
}, compareStructural);

const HomeContent = memo(function HomeContent({ context, cards, watchedProfiles }: HomeData): ReactElement {
  const { homeNotices } = useRegistry();
  const [isChoosingCards, setChoosingCards] = useState(false);
  const { profile } = context;
  return (
    <Screen
      title={homeMessages.title}
      owner={profile}
      width="wide"
      header={<HomeHeader profile={profile} />}
      footer={<IllnessFooter profileId={profile.id} />}
    >
      <WatchStrip watchedProfiles={watchedProfiles} />
      <Row isWrapping gap="md" style={styles.grid}>
        {cards.map(
          ({ tracker, summary, isShown }) =>
            isShown && <HomeCard key={tracker.id} tracker={tracker} context={context} summary={summary} />,
        )}
      </Row>
      <IllnessLinks profileId={profile.id} />
      <Button variant="quiet" label={homeMessages.chooseCards} onPress={() => setChoosingCards(true)} />
      {homeNotices.map((HomeNotice, index) => (
        <HomeNotice key={index} />
      ))}
      {isChoosingCards && (
        <CardChooserSheet profileId={profile.id} cards={cards} onDismiss={() => setChoosingCards(false)} />
      )}
    </Screen>
  );
});

/** One query loads the whole screen, header included, so a profile switch never mixes two people's data. */
export function HomeScreen(): ReactElement {
  const snapshot = useAppSnapshot();
  const { trackers } = useRegistry();
  const query = useDatabaseQuery(
    async (db) =>
      snapshot.activeProfile &&
      loadHome(db, trackers, createProfileContext(snapshot, snapshot.activeProfile)),
    [snapshot, trackers],
  );
  return (
    <QueryResult query={query} isScreen>
      {(data) => data && <HomeContent {...data} />}
    </QueryResult>
  );
}
