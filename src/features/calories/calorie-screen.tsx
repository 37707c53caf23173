import { useCallback, type ReactElement } from 'react';

import { calculateSum } from '@/domain/math';
import { MEAL_TYPES, type MealEntry } from '@/domain/meal';
import type { Entry } from '@/domain/record';
import { joinDetails } from '@/i18n/date-formatter';
import type { Formatter } from '@/i18n/formatter';
import { calorieMessages } from '@/i18n/messages/calories';
import { unitMessages } from '@/i18n/messages/units';
import { DailyTotalsChart, useDailyTotals } from '@/tracker/daily-totals-chart';
import type { EntryGroup } from '@/tracker/history-items';
import type { TrackerProps } from '@/tracker/tracker-definition';
import { TrackerScreen } from '@/tracker/tracker-screen';
import { Headline } from '@/ui/headline';

import { describeToday, formatCalories } from './describe-calories';
import { listCalorieTotals } from './meal-queries';

function groupByMealType(meals: MealEntry[], formatter: Formatter): EntryGroup[] {
  return MEAL_TYPES.map((type) => {
    const entries = meals.filter(({ mealType }) => mealType === type);
    const subtotal = calculateSum(entries.map(({ calories }) => calories));
    return {
      title: joinDetails(calorieMessages.mealTypes[type], formatCalories(subtotal, formatter)),
      entries,
    };
  }).filter(({ entries }) => entries.length > 0);
}

export function CalorieScreen(props: TrackerProps): ReactElement {
  const { formatter } = props.context;
  const { query, range } = useDailyTotals(props.context, listCalorieTotals);
  const formatTotal = (total: number): string => formatCalories(total, formatter);
  const groupEntries = useCallback(
    (entries: Entry[]) => groupByMealType(entries as MealEntry[], formatter),
    [formatter],
  );
  return (
    <TrackerScreen
      {...props}
      query={query}
      emptyMessage={calorieMessages.empty}
      listTotals={listCalorieTotals}
      formatTotal={formatTotal}
      groupEntries={groupEntries}
    >
      {(data) => (
        <>
          <Headline {...describeToday(data.totals, formatter)} />
          <DailyTotalsChart
            {...props}
            {...data}
            range={range}
            unit={unitMessages.kilocalorie}
            formatTotal={formatTotal}
          />
        </>
      )}
    </TrackerScreen>
  );
}
