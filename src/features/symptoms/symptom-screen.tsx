import type { ReactElement } from 'react';

import { symptomRepository } from '@/db/repositories';
import { symptomMessages } from '@/i18n/messages/symptoms';
import { useDatabaseQuery } from '@/state/use-database-query';
import { describeLatestEntry } from '@/tracker/tracker-card';
import type { TrackerProps } from '@/tracker/tracker-definition';
import { TrackerScreen } from '@/tracker/tracker-screen';
import { Headline } from '@/ui/headline';

export function SymptomScreen(props: TrackerProps): ReactElement {
  const { profileId } = props.context;
  const query = useDatabaseQuery((db) => symptomRepository.listLatest(db, profileId, 1), [profileId]);
  return (
    <TrackerScreen {...props} query={query} emptyMessage={symptomMessages.empty}>
      {([latest]) => latest && <Headline {...describeLatestEntry(latest, props)} />}
    </TrackerScreen>
  );
}
