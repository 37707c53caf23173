import { useState, type ReactElement, type ReactNode } from 'react';

import { restoreMessages } from '@/i18n/messages/backup-restore';
import { Button } from '@/ui/button';
import { Card, CardSection } from '@/ui/card';

const INITIAL_COUNT = 5;
const PAGE_SIZE = 50;

/** A card that renders its first few items, and more on request. */
export function PagedCard({
  itemCount,
  renderItem,
}: {
  itemCount: number;
  renderItem(index: number): ReactNode;
}): ReactElement {
  const [shownCount, setShownCount] = useState(INITIAL_COUNT);
  return (
    <Card>
      {Array.from({ length: Math.min(shownCount, itemCount) }, (_, index) => (
        <CardSection key={index} isRuled={index > 0}>
          {renderItem(index)}
        </CardSection>
      ))}
      {shownCount < itemCount && (
        <Button
          variant="quiet"
          label={restoreMessages.showMore}
          onPress={() => setShownCount(shownCount + PAGE_SIZE)}
        />
      )}
    </Card>
  );
}
