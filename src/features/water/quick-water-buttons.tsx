import type { ReactElement, ReactNode } from 'react';

import { QUICK_WATER_AMOUNTS, toMilliliters, type WaterEntry } from '@/domain/water';
import { waterMessages } from '@/i18n/messages/water';
import { useAppStore } from '@/state/app-context';
import type { TrackerProps } from '@/tracker/tracker-definition';
import { useEntryWriter } from '@/tracker/use-entry-writer';
import { Button } from '@/ui/button';
import { Row } from '@/ui/layout';

/** Buttons that each add a usual amount in one tap, followed by `children`. */
export function QuickWaterButtons({
  variant,
  children,
  ...props
}: TrackerProps & { variant?: 'primary'; children?: ReactNode }): ReactElement {
  const store = useAppStore();
  const writer = useEntryWriter<WaterEntry>(props);
  const { settings, formatter } = props.context;

  function addWater(amount: number): void {
    const { now, today } = store.getFreshSnapshot();
    writer.saveEntry({
      amountMl: toMilliliters(amount, settings.waterUnit),
      loggedAt: now,
      localDate: today,
    });
  }

  return (
    <Row isWrapping>
      {QUICK_WATER_AMOUNTS[settings.waterUnit].map((amount) => (
        <Button
          key={amount}
          isStretched
          variant={variant}
          label={waterMessages.quickAdd(formatter.formatWater(amount))}
          onPress={() => addWater(amount)}
        />
      ))}
      {children}
    </Row>
  );
}
