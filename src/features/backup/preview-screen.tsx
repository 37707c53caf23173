import type { ReactElement, ReactNode } from 'react';

import { calculateSum } from '@/domain/math';
import type { RestoreChoices } from '@/domain/restore-plan';
import { countRecords } from '@/domain/snapshot';
import { restoreMessages as messages } from '@/i18n/messages/backup-restore';
import { useAppSnapshot } from '@/state/app-context';
import { useRegistry } from '@/tracker/registry';
import { Button } from '@/ui/button';
import { Card, CardSection } from '@/ui/card';
import { Headline } from '@/ui/headline';
import { Column, Row } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { Caption, Text } from '@/ui/text';

import { DeletionSection } from './deletion-section';
import { summarizeRecords, type CollectionSummary, type PreviewContext } from './describe-records';
import { DoseConflicts } from './dose-conflicts';
import { MatchQuestions } from './match-questions';
import type { RestorePreview } from './restore-backup';

interface PreviewScreenProps {
  preview: RestorePreview;
  errorNotice: ReactNode;
  onChangeChoices(changes: Partial<RestoreChoices>): void;
  onSelectFile(): void;
  onApply(): void;
}

function SummarySection({ title, rows }: { title: string; rows: CollectionSummary[] }): ReactElement | null {
  if (rows.length === 0) return null;
  return (
    <Section title={title}>
      <Card>
        {rows.map(({ label, value }, index) => (
          <CardSection key={label} isRuled={index > 0}>
            <Row isWrapping>
              <Column basis={120}>
                <Text>{label}</Text>
              </Column>
              <Text variant="strong">{value}</Text>
            </Row>
          </CardSection>
        ))}
      </Card>
    </Section>
  );
}

export function PreviewScreen({
  preview,
  errorNotice,
  onChangeChoices,
  onSelectFile,
  onApply,
}: PreviewScreenProps): ReactElement {
  const { backup, choices, plan } = preview;
  const { hasChanges, changesSettings, matching, profiles, medications } = plan;
  const snapshot = useAppSnapshot();
  const { trackers } = useRegistry();
  const { formatter } = snapshot;
  const context: PreviewContext = { ...snapshot, trackers, profiles, medications };

  const entryCount = calculateSum(trackers.map(({ id }) => plan.added.get(id)?.length ?? 0));
  const deletionCount = choices.ignoresFileDeletions ? 0 : countRecords(plan.fileDeletions);
  const hasOpenQuestion = [...matching.profileQuestions, ...matching.medicationQuestions].some(
    ({ answer }) => answer === undefined,
  );
  const entrySummary =
    entryCount > 0
      ? messages.newEntries(entryCount, formatter.formatNumber(entryCount))
      : messages.noNewEntries;

  const footer = (
    <>
      {errorNotice}
      {hasOpenQuestion && <Caption isCentered>{messages.answerRequired}</Caption>}
      {!hasOpenQuestion && deletionCount > 0 && (
        <Caption isCentered color="danger">
          {messages.fileDeletions.accepted(deletionCount, formatter.formatNumber(deletionCount))}
        </Caption>
      )}
      <Button
        variant="primary"
        label={snapshot.profiles.length === 0 ? messages.restore : messages.merge}
        isDisabled={hasOpenQuestion || !hasChanges}
        onPress={onApply}
      />
    </>
  );
  return (
    <Screen title={messages.title} footer={footer}>
      <Headline
        value={hasChanges ? entrySummary : messages.noChanges}
        detail={messages.backupDate(formatter.formatDateTime(backup.createdAt))}
      />
      <MatchQuestions
        matching={matching}
        context={context}
        onAnswer={(fileId, localId) =>
          onChangeChoices({ matchAnswers: new Map(choices.matchAnswers).set(fileId, localId) })
        }
      />
      <DoseConflicts conflicts={plan.doseConflicts} context={context} />
      <DeletionSection
        records={plan.fileDeletions}
        messages={messages.fileDeletions}
        context={context}
        isDestructive
        isUndone={choices.ignoresFileDeletions}
        onChange={(ignoresFileDeletions) => onChangeChoices({ ignoresFileDeletions })}
      />
      <DeletionSection
        records={plan.localDeletions}
        messages={messages.localDeletions}
        context={context}
        isUndone={choices.restoresLocalDeletions}
        onChange={(restoresLocalDeletions) => onChangeChoices({ restoresLocalDeletions })}
      />
      <SummarySection title={messages.added} rows={summarizeRecords(plan.added, context)} />
      <SummarySection
        title={messages.updated}
        rows={[
          ...summarizeRecords(plan.updated, context),
          ...(changesSettings ? [messages.settingsChanged] : []),
        ]}
      />
      <Button variant="quiet" label={messages.chooseOtherFile} onPress={onSelectFile} />
    </Screen>
  );
}
