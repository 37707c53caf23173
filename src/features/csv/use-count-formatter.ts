import type { Count } from '@/i18n/messages/csv';
import { useAppSnapshot } from '@/state/app-context';

export function useCountFormatter(): (value: number) => Count {
  const { formatter } = useAppSnapshot();
  return (value) => ({ value, text: formatter.formatNumber(value) });
}
