import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { TEXT_LIMITS } from '@/domain/record';
import { csvMessages as messages } from '@/i18n/messages/csv';
import { shortenText } from '@/i18n/messages/csv-rows';
import type { Question } from '@/serialization/csv/question-log';
import { Badge } from '@/ui/badge';
import { Button } from '@/ui/button';
import { Card, CardSection } from '@/ui/card';
import { ChoiceGroup } from '@/ui/chip';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/text';

import { IncrementalList } from './incremental-list';

interface QuestionCardProps {
  question: Question;
  onAnswer(answer: string | undefined): void;
  onAddMedication(name: string): void;
}

export function QuestionCard({ question, onAnswer, onAddMedication }: QuestionCardProps): ReactElement {
  const { prompt, choices, answer, medicationName } = question;
  return (
    <Card>
      <CardSection>
        {answer === undefined && (
          <Row>
            <Badge label={messages.needsAnswer} tone="waiting" />
          </Row>
        )}
        <Text variant="strong">{prompt}</Text>
        {medicationName !== undefined && (
          <Button
            icon={Plus}
            label={messages.addMedication}
            labelContext={medicationName}
            onPress={() => onAddMedication(medicationName)}
          />
        )}
        <IncrementalList label={prompt} items={choices}>
          {(visibleChoices) => (
            <ChoiceGroup
              label={prompt}
              choices={visibleChoices.map(({ value, label }) => ({
                value,
                label: shortenText(label, TEXT_LIMITS.label),
              }))}
              value={answer}
              onChange={onAnswer}
              isStretched
            />
          )}
        </IncrementalList>
      </CardSection>
    </Card>
  );
}
