import { FlashList } from '@shopify/flash-list';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import FileText from 'lucide-react-native/icons/file-text';
import { useCallback, type ReactElement } from 'react';

import { listEpisodes, listIllnessEntries, type IllnessEntries } from '@/db/episode-queries';
import { isEpisodeOngoing, type IllnessEpisode } from '@/domain/illness-episode';
import type { Instant } from '@/domain/time';
import {
  createFact,
  describeDoses,
  describeOnset,
  formatEpisodeDates,
  listTemperatureFacts,
} from '@/i18n/describe-illness';
import { illnessMessages } from '@/i18n/messages/illness';
import { usePagedQuery, type PageLoader } from '@/state/use-paged-query';
import { createLogTemperatureAction, createReportAction } from '@/tracker/illness/illness-actions';
import { bindProfileContext, type ProfileContext } from '@/tracker/profile-context';
import { QueryResult } from '@/tracker/query-result';
import { Button } from '@/ui/button';
import { Card, CardSection } from '@/ui/card';
import { EmptyState } from '@/ui/empty-state';
import { FactList } from '@/ui/fact-list';
import { Headline } from '@/ui/headline';
import { Screen } from '@/ui/screen';
import { columnStyles } from '@/ui/screen-frame';
import { SPACE } from '@/ui/tokens';

interface EpisodeItem extends IllnessEntries {
  episode: IllnessEpisode;
}

const FIRST_PAGE_SIZE = 1;
const PAGE_SIZE = 4;

function EpisodeCard({
  context,
  item: { episode, temperatures, doses },
}: {
  context: ProfileContext;
  item: EpisodeItem;
}): ReactElement {
  const dates = formatEpisodeDates(episode, context);
  const facts = [
    createFact(illnessMessages.onset, [describeOnset(episode, context)]),
    ...listTemperatureFacts(temperatures, context),
    describeDoses(doses, context),
  ];
  return (
    <Card marginBottom={SPACE.lg}>
      <CardSection>
        <Headline
          variant="value"
          value={dates}
          badge={isEpisodeOngoing(episode, context.now) ? { label: illnessMessages.ongoing } : undefined}
        />
      </CardSection>
      <FactList facts={facts} />
      <CardSection isRuled>
        <Button icon={FileText} labelContext={dates} {...createReportAction(context.profileId, episode.id)} />
      </CardSection>
    </Card>
  );
}

export const EpisodesScreen = bindProfileContext(function Episodes({ context }): ReactElement {
  const { profile, profileId } = context;
  const { feverThresholdC, tempUnit } = context.settings;
  const loadPage = useCallback<PageLoader<{ items: EpisodeItem[]; nextCursor?: Instant }>>(
    async (db, previous) => {
      const pageSize = previous ? PAGE_SIZE : FIRST_PAGE_SIZE;
      const episodes = await listEpisodes(
        db,
        profileId,
        { feverThresholdC, tempUnit },
        pageSize,
        previous?.nextCursor,
      );
      const items = await Promise.all(
        episodes.map(async (episode) => ({
          episode,
          ...(await listIllnessEntries(db, profileId, episode.range)),
        })),
      );
      return { items, nextCursor: episodes[pageSize - 1]?.onsetAt };
    },
    [profileId, feverThresholdC, tempUnit],
  );
  const { query, loadNextPage } = usePagedQuery(loadPage);

  return (
    <Screen title={illnessMessages.episodes} owner={profile} isScrollable={false}>
      <QueryResult query={query}>
        {(pages) => (
          <FlashList
            data={pages.flatMap(({ items }) => items)}
            keyExtractor={({ episode }) => episode.id}
            renderItem={({ item }) => <EpisodeCard context={context} item={item} />}
            onEndReached={loadNextPage}
            contentContainerStyle={{ ...columnStyles.normal, padding: SPACE.lg }}
            ListEmptyComponent={
              <EmptyState
                icon={ClipboardList}
                title={illnessMessages.episodesEmptyTitle}
                message={illnessMessages.episodesEmpty}
                action={createLogTemperatureAction(profileId)}
              />
            }
          />
        )}
      </QueryResult>
    </Screen>
  );
});
