import { useLocalSearchParams } from 'expo-router';
import Printer from 'lucide-react-native/icons/printer';
import { useState, type ReactElement } from 'react';

import { loadDateRangeReport, loadEpisodeReport, type ReportData } from '@/db/report-queries';
import { getTrailingDateRange, type DateRange } from '@/domain/local-date';
import { illnessMessages } from '@/i18n/messages/illness';
import { reportMessages } from '@/i18n/messages/report';
import { buildReportContent } from '@/serialization/report/report-facts';
import { useAppStore } from '@/state/app-context';
import { useDatabaseQuery } from '@/state/use-database-query';
import { FeverChart } from '@/tracker/illness/fever-chart';
import { bindProfileContext, type ProfileContext } from '@/tracker/profile-context';
import { QueryResult } from '@/tracker/query-result';
import { Button } from '@/ui/button';
import { Card, CardSection } from '@/ui/card';
import { FactList } from '@/ui/fact-list';
import { useFeedback } from '@/ui/feedback';
import { Headline } from '@/ui/headline';
import { Screen } from '@/ui/screen';
import { Caption } from '@/ui/text';

import { isValidReportRange, ReportRangePicker } from './report-range-picker';

const DEFAULT_RANGE_DAYS = 7;

function ReportBody({ context, data }: { context: ProfileContext; data: ReportData }): ReactElement {
  const { title, dates, summary, details, source } = buildReportContent(data, context);
  return (
    <>
      <Card>
        <CardSection>
          <Headline variant="value" value={title} detail={dates} />
        </CardSection>
        <FactList facts={summary} />
      </Card>
      {data.temperatures.length > 1 && <FeverChart context={context} data={data} />}
      <Card borderTopWidth={0} overflow="hidden">
        <FactList facts={details} />
      </Card>
      <Caption>{source}</Caption>
    </>
  );
}

export const ReportScreen = bindProfileContext(function Report({ context }): ReactElement {
  const { printer } = useAppStore().dependencies;
  const { showToast } = useFeedback();
  const { episode: episodeId } = useLocalSearchParams<{ episode?: string }>();
  // Undefined selects the episode or, if there is none, the last week.
  const [chosenDates, setChosenDates] = useState<DateRange>();
  const query = useDatabaseQuery(
    async (db) => {
      if (chosenDates)
        return isValidReportRange(chosenDates) ? loadDateRangeReport(db, context, chosenDates) : undefined;
      return (
        (await loadEpisodeReport(db, context, episodeId)) ??
        loadDateRangeReport(db, context, getTrailingDateRange(context.today, DEFAULT_RANGE_DAYS))
      );
    },
    [context, episodeId, chosenDates],
  );

  async function printReport(): Promise<void> {
    const { renderReportHtml } = await import('@/serialization/report/report-html');
    if (query.data) await printer.printHtml(renderReportHtml(query.data, context));
  }

  const footer = (
    <Button
      variant="primary"
      icon={Printer}
      label={reportMessages.print}
      isDisabled={query.status !== 'loading' && !query.data}
      onPress={() => void printReport().catch(() => showToast({ message: reportMessages.printFailed }))}
    />
  );
  return (
    <Screen title={illnessMessages.report} owner={context.profile} footer={footer}>
      <QueryResult query={query}>
        {(data) => (
          <>
            <ReportRangePicker
              chosenDates={chosenDates}
              reportDates={data?.dates}
              onChange={setChosenDates}
            />
            {data && <ReportBody context={context} data={data} />}
          </>
        )}
      </QueryResult>
    </Screen>
  );
});
