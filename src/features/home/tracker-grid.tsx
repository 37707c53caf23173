import { compareStructural } from 'mobx';
import { memo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { homeMessages } from '@/i18n/messages/home';
import type { Registry } from '@/tracker/registry';
import type { TrackerCardProps } from '@/tracker/tracker-definition';
import { Button } from '@/ui/button';
import { Row } from '@/ui/layout';
import { createLazyComponent } from '@/ui/lazy-module';
import { TamaguiScope } from '@/ui/tamagui-scope';

import type { HomeData } from './home-data';
import { IllnessLinks } from './illness-links';

interface TrackerGridProps extends Pick<HomeData, 'context' | 'summaries'> {
  registry: Registry;
  /** The tracker whose card Home has already rendered. */
  leadCardId: string;
}

const CardChooserSheet = createLazyComponent(() => import('./card-chooser-sheet'), 'CardChooserSheet');

const styles = StyleSheet.create({ grid: { alignItems: 'stretch' } });

/** Compared by value, so that a commit renders only the card whose summary it changed. */
const HomeCard = memo(function HomeCard(props: TrackerCardProps<unknown>): ReactElement {
  return <props.tracker.Card {...props} />;
}, compareStructural);

/** Everything on Home below the lead card. */
export function TrackerGrid({ registry, leadCardId, context, summaries }: TrackerGridProps): ReactElement {
  const [isChoosingCards, setChoosingCards] = useState(false);
  const { profile } = context;
  const cards = registry.trackers.map((tracker) => ({
    tracker,
    isShown:
      profile.cardVisibility[tracker.id] ??
      tracker.isShownByDefault?.(summaries[tracker.id], context) ??
      true,
  }));
  return (
    <TamaguiScope>
      <Row isWrapping gap="md" style={styles.grid}>
        {cards.map(
          ({ tracker, isShown }) =>
            isShown &&
            tracker.id !== leadCardId && (
              <HomeCard
                key={tracker.id}
                tracker={tracker}
                context={context}
                summary={summaries[tracker.id]}
              />
            ),
        )}
      </Row>
      <IllnessLinks profileId={profile.id} />
      <Button variant="quiet" label={homeMessages.chooseCards} onPress={() => setChoosingCards(true)} />
      {registry.homeNotices.map((HomeNotice, index) => (
        <HomeNotice key={index} />
      ))}
      {isChoosingCards && (
        <CardChooserSheet profileId={profile.id} cards={cards} onDismiss={() => setChoosingCards(false)} />
      )}
    </TamaguiScope>
  );
}
