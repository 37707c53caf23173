import { observable, type IObservableValue } from 'mobx';
import { useState, type DependencyList } from 'react';

import type { QueryRunner } from '@/db/database';
import type { trackerMessages } from '@/i18n/messages/tracker';
import { useDatabaseQuery, type QueryState } from '@/state/use-database-query';

/** The length of a chart's range, in days. */
type RangeDays = keyof typeof trackerMessages.ranges;

export interface RangeSelection {
  choices: readonly RangeDays[];
  selectedDays: IObservableValue<RangeDays>;
}

/** Runs `query` for the selected range. The selection is not React state, so the screen renders once per change. */
export function useRangeQuery<T>(
  query: (db: QueryRunner, rangeDays: RangeDays) => Promise<T>,
  dependencies: DependencyList,
  { choices, initialDays }: { choices: readonly RangeDays[]; initialDays: RangeDays },
): { range: RangeSelection; query: QueryState<T> } {
  const [range] = useState(() => ({ choices, selectedDays: observable.box(initialDays) }));
  const { selectedDays } = range;
  return {
    range,
    // eslint-disable-next-line react-hooks/exhaustive-deps -- `dependencies` is checked at each call site.
    query: useDatabaseQuery((db) => query(db, selectedDays.get()), dependencies, { trigger: selectedDays }),
  };
}
