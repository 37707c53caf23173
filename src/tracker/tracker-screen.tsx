import Plus from 'lucide-react-native/icons/plus';
import { useMemo, type ReactElement, type ReactNode } from 'react';

import { trackerMessages } from '@/i18n/messages/tracker';
import type { QueryState } from '@/state/use-database-query';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Screen } from '@/ui/screen';

import { EntryHistoryList, type EntryHistoryListProps } from './entry-history-list';
import { QueryResult } from './query-result';
import { createAddAction } from './tracker-actions';
import type { TrackerProps } from './tracker-definition';

interface TrackerScreenProps<Data>
  extends TrackerProps, Omit<EntryHistoryListProps, 'trackers' | 'header' | 'emptyState'> {
  /** Defaults to the tracker's title. */
  title?: string;
  /** What to do first, shown while there are no entries. */
  emptyMessage: string;
  /** Shows `children` above the empty state too, because they hold controls. */
  isHeaderAlwaysShown?: boolean;
  /** Defaults to the button that opens the form. */
  footer?: ReactNode;
  /** The data for `children`, which render the headline and chart above the history. */
  query: QueryState<Data>;
  children(data: Data): ReactNode;
}

/** A tracker's own screen: its headline and chart, its history, and its pinned add button. */
export function TrackerScreen<Data>(props: TrackerScreenProps<Data>): ReactElement {
  const {
    tracker,
    title = tracker.title,
    emptyMessage,
    isHeaderAlwaysShown,
    footer,
    query,
    children,
    ...listProps
  } = props;
  const trackers = useMemo(() => [tracker], [tracker]);
  const addAction = createAddAction(tracker, props.context.profileId);
  const header = query.status === 'loading' ? undefined : <QueryResult query={query}>{children}</QueryResult>;
  const emptyState = (
    <>
      {isHeaderAlwaysShown && header}
      <EmptyState
        icon={tracker.icon}
        title={trackerMessages.emptyTitle}
        message={emptyMessage}
        action={{ ...addAction, label: trackerMessages.addEntry }}
      />
    </>
  );
  return (
    <Screen
      title={title}
      owner={props.context.profile}
      isScrollable={false}
      footer={footer ?? <Button variant="primary" icon={Plus} {...addAction} />}
    >
      <EntryHistoryList trackers={trackers} header={header} emptyState={emptyState} {...listProps} />
    </Screen>
  );
}
