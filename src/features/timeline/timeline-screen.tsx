import ChartLine from 'lucide-react-native/icons/chart-line';
import FileText from 'lucide-react-native/icons/file-text';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { useMemo, type ReactElement } from 'react';

import { illnessMessages } from '@/i18n/messages/illness';
import { trackerMessages } from '@/i18n/messages/tracker';
import { EntryHistoryList } from '@/tracker/entry-history-list';
import { FeverChart, useFeverChartQuery } from '@/tracker/illness/fever-chart';
import { createLogSymptomsAction, createReportAction } from '@/tracker/illness/illness-actions';
import { IllnessFooter } from '@/tracker/illness/illness-footer';
import { LatestReading } from '@/tracker/illness/latest-reading';
import { bindProfileContext } from '@/tracker/profile-context';
import { QueryResult } from '@/tracker/query-result';
import { useRegistry } from '@/tracker/registry';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Row } from '@/ui/layout';
import { Screen } from '@/ui/screen';

export const TimelineScreen = bindProfileContext(function Timeline({ context }): ReactElement {
  const { profile, profileId } = context;
  const registry = useRegistry();
  const trackers = useMemo(() => registry.trackers.filter(({ isInTimeline }) => isInTimeline), [registry]);
  const { query, range } = useFeverChartQuery(context);
  const symptomsAction = createLogSymptomsAction(profileId);

  const header = (
    <QueryResult query={query}>
      {(data) => (
        <>
          <LatestReading context={context} readings={data.latestReadings} />
          <FeverChart context={context} data={data} range={range} />
          <Row isWrapping>
            <Button isStretched icon={Stethoscope} {...symptomsAction} />
            <Button isStretched icon={FileText} {...createReportAction(profileId)} />
          </Row>
        </>
      )}
    </QueryResult>
  );
  return (
    <Screen
      title={illnessMessages.timeline}
      owner={profile}
      isScrollable={false}
      footer={<IllnessFooter profileId={profileId} />}
    >
      <EntryHistoryList
        context={context}
        trackers={trackers}
        header={query.status === 'loading' ? undefined : header}
        emptyState={
          <EmptyState
            icon={ChartLine}
            title={trackerMessages.emptyTitle}
            message={illnessMessages.timelineEmpty}
            action={symptomsAction}
          />
        }
      />
    </Screen>
  );
});
