import { compareStructural } from 'mobx';
import { memo, type ReactElement } from 'react';

import { homeMessages } from '@/i18n/messages/home';
import { IllnessFooter } from '@/tracker/illness/illness-footer';
import type { ProfileContext } from '@/tracker/profile-context';
import { QueryResult } from '@/tracker/query-result';
import { RegistryContext, type LeadCard } from '@/tracker/registry';
import { createLazyModule, useLazyModule } from '@/ui/lazy-module';
import { ScreenFrame } from '@/ui/screen-frame';
import { useHasPainted } from '@/ui/use-has-painted';
import { useRequiredContext } from '@/ui/use-required-context';

import type { HomeData } from './home-data';
import { HomeHeader } from './home-header';
import { useHomeQuery } from './home-query';
import { WatchStrip } from './watch-strip';

const gridModule = createLazyModule(() => import('./tracker-grid'));

const LeadCardView = memo(function LeadCardView({
  card,
  ...props
}: {
  card: LeadCard;
  context: ProfileContext;
  summary: unknown;
}): ReactElement {
  return <card.Card {...props} />;
}, compareStructural);

const HomeContent = memo(function HomeContent({
  leadCard,
  registry,
  context,
  summaries,
  watchedProfiles,
}: HomeData & { leadCard: LeadCard }): ReactElement {
  const grid = useLazyModule(gridModule, useHasPainted());
  const { profile } = context;
  return (
    <ScreenFrame
      title={homeMessages.title}
      owner={profile}
      width="wide"
      header={<HomeHeader key={profile.id} profile={profile} />}
      footer={<IllnessFooter profileId={profile.id} />}
    >
      <WatchStrip watchedProfiles={watchedProfiles} />
      {leadCard.id in summaries && (
        <LeadCardView card={leadCard} context={context} summary={summaries[leadCard.id]} />
      )}
      {grid && registry && (
        <grid.TrackerGrid
          registry={registry}
          leadCardId={leadCard.id}
          context={context}
          summaries={summaries}
        />
      )}
    </ScreenFrame>
  );
});

export function HomeScreen(): ReactElement {
  const { leadCard } = useRequiredContext(RegistryContext);
  return (
    <QueryResult query={useHomeQuery()} isScreen>
      {(data) => data && <HomeContent {...data} leadCard={leadCard} />}
    </QueryResult>
  );
}
