import { useMemo, type ReactElement } from 'react';

import { groupBy } from '@/domain/group-by';
import type { Entry } from '@/domain/record';
import { csvMessages as messages } from '@/i18n/messages/csv';
import { unitMessages } from '@/i18n/messages/units';
import type { ImportPlan } from '@/serialization/csv/import-plan';
import type { RowReport } from '@/serialization/csv/parse-entries';
import { useAppSnapshot } from '@/state/app-context';
import type { TrackerDefinition } from '@/tracker/tracker-definition';
import { Card, CardSection } from '@/ui/card';
import { Headline } from '@/ui/headline';
import { Column } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Section } from '@/ui/section';
import { Caption, Text } from '@/ui/text';

import { IncrementalList } from './incremental-list';
import { useCountFormatter } from './use-count-formatter';

const SAMPLE_ENTRY_COUNT = 4;
const LISTED_LINE_COUNT = 12;

interface PlanProps {
  plan: ImportPlan;
  tracker: TrackerDefinition;
}

function CaptionedList({ items }: { items: { caption: string; content: ReactElement }[] }): ReactElement {
  return (
    <Card>
      {items.map(({ caption, content }, index) => (
        <CardSection key={index} isRuled={index > 0}>
          <Column>
            <Caption>{caption}</Caption>
            {content}
          </Column>
        </CardSection>
      ))}
    </Card>
  );
}

function EntrySample({ plan: { entries, assumptions }, tracker }: PlanProps): ReactElement {
  const snapshot = useAppSnapshot();
  const toCount = useCountFormatter();
  const { formatter, timeZone } = snapshot;
  const items = entries.slice(0, SAMPLE_ENTRY_COUNT).map(({ fields }) => {
    const entry = fields as Entry;
    const date = formatter.formatFullDate(tracker.repository.getDate(entry, timeZone));
    const instant = tracker.repository.getInstant(entry);
    return {
      caption: instant === undefined ? date : unitMessages.dateTime(date, formatter.formatTime(instant)),
      content: <Headline {...tracker.describeEntry(entry, snapshot)} variant="strong" />,
    };
  });
  return (
    <Section title={messages.sample}>
      <CaptionedList items={items} />
      {entries.length > items.length && (
        <Caption>{messages.moreEntries(toCount(entries.length - items.length))}</Caption>
      )}
      {assumptions.length > 0 && <Notice message={assumptions.join(' ')} />}
    </Section>
  );
}

function RejectedRows({ reports }: { reports: RowReport[] }): ReactElement {
  const title = messages.rejected(useCountFormatter()(reports.length));
  return (
    <Section title={title}>
      <IncrementalList label={title} items={reports}>
        {(visibleReports) => (
          <CaptionedList
            items={visibleReports.map(({ line, reason }) => ({
              caption: messages.line(line),
              content: <Text>{reason}</Text>,
            }))}
          />
        )}
      </IncrementalList>
    </Section>
  );
}

function SkippedRows({ reports }: { reports: RowReport[] }): ReactElement {
  const toCount = useCountFormatter();
  const groups = useMemo(() => [...groupBy(reports, ({ reason }) => reason)], [reports]);
  const items = groups.map(([reason, group]) => {
    const lines = group.slice(0, LISTED_LINE_COUNT).map(({ line }) => line);
    return {
      caption: messages.lines(lines, toCount(group.length - lines.length)),
      content: <Text>{reason}</Text>,
    };
  });
  return (
    <Section title={messages.skipped(toCount(reports.length))}>
      <CaptionedList items={items} />
    </Section>
  );
}

/** What becomes of the file's rows. */
export function PlanDetails({ plan, tracker }: PlanProps): ReactElement {
  return (
    <>
      {plan.entries.length > 0 && <EntrySample plan={plan} tracker={tracker} />}
      {plan.rejected.length > 0 && <RejectedRows reports={plan.rejected} />}
      {plan.skipped.length > 0 && <SkippedRows reports={plan.skipped} />}
    </>
  );
}
