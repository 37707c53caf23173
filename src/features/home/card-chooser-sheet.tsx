import type { ReactElement } from 'react';

import type { Transaction } from '@/db/database';
import { profileRepository } from '@/db/repositories';
import { homeMessages } from '@/i18n/messages/home';
import { useAppStore } from '@/state/app-context';
import { BottomSheet } from '@/ui/bottom-sheet';
import { CardSection } from '@/ui/card';
import { Chip } from '@/ui/chip';
import { useFeedback } from '@/ui/feedback';
import { Row } from '@/ui/layout';
import { Caption } from '@/ui/text';

import type { HomeCardData } from './home-cards';

interface CardChooserSheetProps {
  profileId: string;
  cards: readonly HomeCardData[];
  onDismiss(): void;
}

export function CardChooserSheet({ profileId, cards, onDismiss }: CardChooserSheetProps): ReactElement {
  const { database } = useAppStore();
  const { runWrite } = useFeedback();

  async function toggleCard(transaction: Transaction, { tracker, isShown }: HomeCardData): Promise<void> {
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
