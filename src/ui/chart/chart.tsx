import type { ReactElement } from 'react';

import { Caption } from '../text';
import type { ChartProps } from './chart-props';

export function Chart({ summary }: ChartProps): ReactElement {
  return <Caption>{summary}</Caption>;
}
