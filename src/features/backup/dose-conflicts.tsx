import type { ReactElement } from 'react';

import type { DoseConflict } from '@/domain/merged-dose-check';
import { joinDetails } from '@/i18n/date-formatter';
import { describeDose, describeViolation } from '@/i18n/describe-dose';
import { restoreMessages as messages } from '@/i18n/messages/backup-restore';
import type { AppSnapshot } from '@/state/app-store';
import { Button } from '@/ui/button';
import { Headline } from '@/ui/headline';
import { navigateForProfile } from '@/ui/navigation';
import { Notice } from '@/ui/notice';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';

import { getOwnerName } from './describe-records';
import { PagedCard } from './paged-card';

interface DoseConflictsProps {
  conflicts: DoseConflict[];
  context: AppSnapshot;
  /** Whether the doses have been saved, and can therefore be opened. */
  isSaved?: boolean;
}

export function DoseConflicts({ conflicts, context, isSaved }: DoseConflictsProps): ReactElement | null {
  if (conflicts.length === 0) return null;

  function renderConflict(index: number): ReactElement {
    const { dose, violations } = conflicts[index] as DoseConflict;
    const detail = joinDetails(getOwnerName(dose, context), context.formatter.formatDateTime(dose.givenAt));
    return (
      <>
        <Headline variant="strong" value={describeDose(dose, context)} detail={detail} />
        <Text color="danger">
          {violations.map((violation) => describeViolation(violation, context.formatter)).join('\n')}
        </Text>
        {isSaved && (
          <Button
            label={messages.openDose}
            labelContext={detail}
            onPress={() => navigateForProfile(`/doses/${dose.id}`, dose.profileId)}
          />
        )}
      </>
    );
  }

  return (
    <Section title={messages.conflictsTitle}>
      <Notice isAlert tone="danger" message={messages.conflictsMessage} />
      <PagedCard itemCount={conflicts.length} renderItem={renderConflict} />
    </Section>
  );
}
