import type { ReactElement } from 'react';

import type { Medication } from '@/domain/medication';
import type { Profile } from '@/domain/profile';
import type { Matching, MatchQuestion } from '@/domain/record-matching';
import type { SnapshotRecord } from '@/domain/snapshot';
import { restoreMessages as messages } from '@/i18n/messages/backup-restore';
import { ChoiceGroup } from '@/ui/chip';
import { Column } from '@/ui/layout';
import { Section } from '@/ui/section';
import { Caption, Text } from '@/ui/text';

import { getOwnerName, type PreviewContext } from './describe-records';

type AnswerHandler = (fileId: string, localId: string | null) => void;

interface QuestionSectionProps<T extends SnapshotRecord> {
  title: string;
  hint: string;
  separateLabel: string;
  questions: MatchQuestion<T>[];
  formatQuestion(record: T): string;
  describeCandidate(candidate: T): string;
  onAnswer: AnswerHandler;
}

function QuestionSection<T extends SnapshotRecord>(props: QuestionSectionProps<T>): ReactElement | null {
  const { title, hint, separateLabel, questions, formatQuestion, describeCandidate, onAnswer } = props;
  if (questions.length === 0) return null;
  return (
    <Section title={title}>
      {questions.map(({ record, candidates, answer }) => (
        <Column key={record.id} gap="sm">
          <Text variant="strong">{formatQuestion(record)}</Text>
          <ChoiceGroup
            label={formatQuestion(record)}
            choices={[
              ...candidates.map((candidate) => ({
                value: candidate.id,
                label: messages.sameAs(describeCandidate(candidate)),
              })),
              { value: null, label: separateLabel },
            ]}
            value={answer}
            onChange={(localId) => onAnswer(record.id, localId ?? null)}
          />
        </Column>
      ))}
      <Caption>{hint}</Caption>
    </Section>
  );
}

export function MatchQuestions({
  matching,
  context,
  onAnswer,
}: {
  matching: Matching;
  context: PreviewContext;
  onAnswer: AnswerHandler;
}): ReactElement {
  const { formatter } = context;
  const describeProfile = ({ name, birthDate }: Profile): string =>
    birthDate ? messages.nameWithDetail(name, formatter.formatFullDate(birthDate)) : name;
  const describeMedication = ({ name, doseAmount, doseUnit }: Medication): string =>
    messages.nameWithDetail(name, formatter.formatQuantity(doseAmount, doseUnit));
  return (
    <>
      <QuestionSection
        title={messages.profileQuestions}
        hint={messages.profileQuestionHint}
        separateLabel={messages.separateProfile}
        questions={matching.profileQuestions}
        formatQuestion={(profile) => messages.profileQuestion(describeProfile(profile))}
        describeCandidate={describeProfile}
        onAnswer={onAnswer}
      />
      <QuestionSection
        title={messages.medicationQuestions}
        hint={messages.medicationQuestionHint}
        separateLabel={messages.separateMedication}
        questions={matching.medicationQuestions}
        formatQuestion={(medication) =>
          messages.medicationQuestion(describeMedication(medication), getOwnerName(medication, context))
        }
        describeCandidate={describeMedication}
        onAnswer={onAnswer}
      />
    </>
  );
}
