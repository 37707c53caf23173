import { FlashList } from '@shopify/flash-list';
import type { SQL } from 'drizzle-orm';
import { useCallback, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import type { DailyTotalsQuery } from '@/db/daily-totals';
import { loadHistoryPage, type HistoryPage } from '@/db/history-page';
import type { DailyTotal } from '@/domain/daily-total';
import type { Entry } from '@/domain/record';
import type { LocalDate } from '@/domain/time';
import { trackerMessages } from '@/i18n/messages/tracker';
import { usePagedQuery, type PageLoader } from '@/state/use-paged-query';
import type { HeadlineProps } from '@/ui/headline';
import { Row } from '@/ui/layout';
import { columnStyles } from '@/ui/screen-frame';
import { Caption, Text } from '@/ui/text';
import { createStyles } from '@/ui/theme';
import { SPACE } from '@/ui/tokens';
import { useHasPainted } from '@/ui/use-has-painted';

import { DeletableEntryRow, EntryRow } from './entry-row';
import { HistoryHeading } from './history-heading';
import { listHistoryItems, type EntryGroup, type HistoryItem } from './history-items';
import type { ProfileContext } from './profile-context';
import { QueryResult } from './query-result';
import type { TrackerDefinition } from './tracker-definition';

/** `trackers`, `condition` and `listTotals` must be memoized: changing one restarts the list. */
export interface EntryHistoryListProps {
  context: ProfileContext;
  /** Several trackers are merged by time. */
  trackers: readonly TrackerDefinition[];
  /** Scrolls with the list, above it. While it is undefined nothing is shown, so nothing jumps when it loads. */
  header: ReactNode;
  /** Replaces the header and the list while there are no entries. */
  emptyState: ReactNode;
  /** Replaces the default condition, which selects the profile's entries. */
  condition?: SQL;
  isSwipeable?: boolean;
  /** With `formatTotal`, adds a total to each day's heading. */
  listTotals?: DailyTotalsQuery;
  formatTotal?(total: number): string;
  groupEntries?(entries: Entry[]): EntryGroup[];
  /** Replaces the tracker's own `describeEntry`. */
  describeEntry?(entry: Entry): HeadlineProps;
}

const FIRST_FRAME_ITEM_COUNT = 5;
const FIRST_PAGE_SIZE = 20;
const PAGE_SIZE = 40;

const useStyles = createStyles((colors) => ({
  header: { padding: SPACE.lg, paddingBottom: 0, gap: SPACE.lg },
  day: {
    justifyContent: 'space-between',
    padding: SPACE.lg,
    paddingBottom: SPACE.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.rule,
  },
  group: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.md, backgroundColor: colors.surface },
}));

/** Every entry of one or more trackers, grouped by day and newest first, in a virtualized list. */
export function EntryHistoryList(props: EntryHistoryListProps): ReactNode {
  const {
    context,
    trackers,
    header,
    emptyState,
    condition,
    isSwipeable,
    listTotals,
    formatTotal,
    groupEntries,
    describeEntry,
  } = props;
  const { profileId, timeZone, formatter } = context;
  const styles = useStyles();
  const [endDate, setEndDate] = useState<LocalDate>();

  const loadPage = useCallback<PageLoader<HistoryPage & { totals: DailyTotal[]; endDate?: LocalDate }>>(
    async (db, previous) => {
      const sources = trackers.map(({ repository }) => ({
        repository,
        condition: condition ?? repository.matchProfile(profileId),
      }));
      const pageSize = previous ? PAGE_SIZE : FIRST_PAGE_SIZE;
      const page = await loadHistoryPage(db, sources, {
        pageSize,
        timeZone,
        endDate,
        cursor: previous?.nextCursor,
      });
      const [startDate, ...laterDates] = page.rows.map(({ date }) => date).sort();
      const totals =
        listTotals && startDate
          ? await listTotals(db, profileId, { startDate, endDate: laterDates.at(-1) ?? startDate })
          : [];
      return { ...page, totals, endDate };
    },
    [trackers, condition, profileId, timeZone, endDate, listTotals],
  );
  const { query, loadNextPage } = usePagedQuery(loadPage);
  const pages = query.data;
  const items = useMemo(
    () => listHistoryItems(pages?.flatMap(({ rows }) => rows) ?? [], groupEntries),
    [pages, groupEntries],
  );
  const totals = useMemo(
    () => new Map(pages?.flatMap((page) => page.totals.map(({ date, total }) => [date, total]))),
    [pages],
  );
  const hasPainted = useHasPainted(pages !== undefined && header !== undefined);
  const loadedEndDate = pages?.[0]?.endDate;

  function renderItem({ item }: { item: HistoryItem }): ReactElement {
    if (item.type === 'group')
      return (
        <Caption variant="label" style={styles.group}>
          {item.title}
        </Caption>
      );
    if (item.type === 'day') {
      const total = totals.get(item.date);
      return (
        <Row isWrapping style={styles.day}>
          <Text variant="label" headingLevel={3}>
            {formatter.formatDay(item.date)}
          </Text>
          {total !== undefined && <Text variant="strong">{formatTotal?.(total)}</Text>}
        </Row>
      );
    }
    const tracker = trackers[item.sourceIndex] as TrackerDefinition;
    const description = (describeEntry ?? tracker.describeEntry)(item.entry, context);
    const RowComponent = isSwipeable ? DeletableEntryRow : EntryRow;
    return (
      <RowComponent
        tracker={tracker}
        context={context}
        entry={item.entry}
        description={description}
        hasIcon={trackers.length > 1}
      />
    );
  }

  if (header === undefined) return null;
  const listHeader =
    items.length === 0 && loadedEndDate === undefined ? (
      emptyState
    ) : (
      <>
        {header}
        <HistoryHeading onJump={setEndDate} />
        {items.length === 0 && loadedEndDate !== undefined && (
          <Caption>{trackerMessages.noEntriesUntil(formatter.formatFullDate(loadedEndDate))}</Caption>
        )}
      </>
    );
  return (
    <QueryResult query={query}>
      {() => (
        <FlashList
          // FlashList fills a whole screen with rows although the header takes most of it.
          data={hasPainted ? items : items.slice(0, FIRST_FRAME_ITEM_COUNT)}
          renderItem={renderItem}
          keyExtractor={({ key }) => key}
          getItemType={({ type }) => type}
          onEndReached={hasPainted ? loadNextPage : undefined}
          onEndReachedThreshold={0.5}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{ ...columnStyles.normal, paddingBottom: SPACE.xl }}
          ListHeaderComponent={<View style={styles.header}>{listHeader}</View>}
        />
      )}
    </QueryResult>
  );
}
