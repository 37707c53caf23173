import type { ReactElement } from 'react';

import { countRecords, type RecordLists } from '@/domain/snapshot';
import { restoreMessages, type DeletionMessages } from '@/i18n/messages/backup-restore';
import { ChoiceGroup } from '@/ui/chip';
import { Headline } from '@/ui/headline';
import { Notice } from '@/ui/notice';
import { Section } from '@/ui/section';
import { Caption } from '@/ui/text';

import { describeRecord, summarizeRecords, type PreviewContext } from './describe-records';
import { PagedCard } from './paged-card';

interface DeletionSectionProps {
  records: RecordLists;
  messages: DeletionMessages;
  context: PreviewContext;
  isUndone: boolean;
  /** Whether the deletion, unless it is undone, removes records from this device. */
  isDestructive?: boolean;
  onChange(isUndone: boolean): void;
}

/** Lists the records that one side deleted, and offers to undo that. */
export function DeletionSection({
  records,
  messages,
  context,
  isUndone,
  isDestructive,
  onChange,
}: DeletionSectionProps): ReactElement | null {
  const recordCount = countRecords(records);
  if (recordCount === 0) return null;
  const describeOutcome = isUndone ? messages.undone : messages.accepted;
  const summaryLines = summarizeRecords(records, context).map(({ label, value }) =>
    restoreMessages.collectionSummary(label, value),
  );
  const choices = [
    { value: false, label: messages.accept },
    { value: true, label: messages.undo },
  ];
  return (
    <Section title={messages.title}>
      <Notice
        tone={isDestructive && !isUndone ? 'danger' : undefined}
        message={describeOutcome(recordCount, context.formatter.formatNumber(recordCount))}
      >
        <Caption color="ink">{summaryLines.join('\n')}</Caption>
      </Notice>
      <ChoiceGroup
        label={messages.title}
        choices={choices}
        value={isUndone}
        isStretched
        onChange={onChange}
      />
      <PagedCard
        itemCount={recordCount}
        renderItem={(index) => <Headline variant="strong" {...describeRecord(records, index, context)} />}
      />
    </Section>
  );
}
