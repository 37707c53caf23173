import { useState, type ReactElement, type ReactNode } from 'react';

import { csvMessages } from '@/i18n/messages/csv';
import { Button } from '@/ui/button';

interface IncrementalListProps<T> {
  /** Tells this list's button apart from others for screen readers. */
  label: string;
  items: readonly T[];
  children(visibleItems: T[]): ReactNode;
}

const INITIAL_COUNT = 12;
const INCREMENT = 100;

/** Renders the first of `items`, and more on request: a file can yield one for each of its rows. */
export function IncrementalList<T>({ label, items, children }: IncrementalListProps<T>): ReactElement {
  const [visibleCount, setVisibleCount] = useState(INITIAL_COUNT);
  return (
    <>
      {children(items.slice(0, visibleCount))}
      {items.length > visibleCount && (
        <Button
          label={csvMessages.showMore}
          labelContext={label}
          onPress={() => setVisibleCount(visibleCount + INCREMENT)}
        />
      )}
    </>
  );
}
