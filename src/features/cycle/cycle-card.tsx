import type { ReactElement } from 'react';

import type { CycleEntry } from '@/domain/cycle';
import { TrackerCard } from '@/tracker/tracker-card';
import type { TrackerCardProps } from '@/tracker/tracker-definition';

import { describeCurrentCycle } from './describe-cycle';

export function CycleCard({ summary: periods, ...props }: TrackerCardProps<CycleEntry[]>): ReactElement {
  return <TrackerCard {...props} headline={describeCurrentCycle(periods, props.context.formatter)} />;
}
