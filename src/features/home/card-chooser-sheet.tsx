import type { ReactElement } from 'react';

import type { Transaction } from '@/db/database';
import { profileRepository } from '@/db/repositories';
import { homeMessages } from '@/i18n/messages/home';
import { useAppStore } from '@/state/app-context';
import type { TrackerDefinition } from '@/tracker/tracker-definition';
import { BottomSheet } from '@/ui/bottom-sheet';
import { CardSection } from '@/ui/card';
import { Chip } from '@/ui/chip';
import { useFeedback } from '@/ui/feedback';
import { Row } from '@/ui/layout';
import { Caption } from '@/ui/text';

interface CardChoice {
  tracker: TrackerDefinition;
  isShown: boolean;
}

interface CardChooserSheetProps {
  profileId: string;
  cards: readonly CardChoice[];
  onDismiss(): void;
}

export function CardChooserSheet({ profileId, cards, onDismiss }: CardChooserSheetProps): ReactElement {
  const { database } = useAppStore();
  const { runWrite } = useFeedback();

  async function toggleCard(transaction: Transaction, { tracker, isShown }: CardChoice): Promise<void> {
    const profile = await profileRepository.findById(transaction.db, profileId);
    if (!profile) return;
    await profileRepository.saveRecord(transaction, {
      ...profile,
      cardVisibility: { ...profile.cardVisibility, [tracker.id]: !isShown },
    });
  }

  return (
    <BottomSheet title={homeMessages.chooseCards} onDismiss={onDismiss}>
      <CardSection>
        <Row isWrapping>
          {cards.map((card) => (
            <Chip
              key={card.tracker.id}
              role="checkbox"
              label={card.tracker.title}
              isSelected={card.isShown}
              onPress={() =>
                runWrite(() => database.commitTransaction((transaction) => toggleCard(transaction, card)))
              }
            />
          ))}
        </Row>
        <Caption>{homeMessages.chooseCardsHint}</Caption>
      </CardSection>
    </BottomSheet>
  );
}
