import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useState, type ReactElement } from 'react';

import { normalizeText } from '@/domain/text';
import { csvMessages as messages } from '@/i18n/messages/csv';
import { shortenText } from '@/i18n/messages/csv-rows';
import { settingsMessages } from '@/i18n/messages/settings';
import { isResultComplete } from '@/serialization/csv/parse-entries';
import { useAppSnapshot } from '@/state/app-context';
import { bindProfileContext } from '@/tracker/profile-context';
import { useRegistry } from '@/tracker/registry';
import { Button } from '@/ui/button';
import { Card, CardSection } from '@/ui/card';
import { ChoiceGroup } from '@/ui/chip';
import { Headline } from '@/ui/headline';
import { ListRow } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';

import { ColumnEditor } from './column-editor';
import { ImportSummary } from './import-summary';
import { IncrementalList } from './incremental-list';
import { PlanDetails } from './plan-details';
import { ProfileChooser } from './profile-chooser';
import { QuestionCard } from './question-card';
import { useImportSession, type ImportSession, type ImportState } from './use-import-session';

interface ReviewProps {
  session: ImportSession;
  state: ImportState;
}

function SourceCard({ session, state: { fileName, tracker } }: ReviewProps): ReactElement {
  const { trackers } = useRegistry();
  const [isChoosing, setChoosing] = useState(false);

  function selectTracker(trackerId: string | undefined): void {
    setChoosing(false);
    if (trackerId === tracker?.id) return;
    session.updateSelection({
      tracker: trackers.find(({ id }) => id === trackerId),
      mapping: undefined,
      answers: {},
    });
  }

  return (
    <Card>
      <ListRow
        icon={FileSpreadsheet}
        label={fileName}
        detail={messages.otherFile}
        onPress={session.chooseFile}
      />
      {tracker && !isChoosing ? (
        <ListRow
          icon={tracker.icon}
          label={tracker.title}
          detail={messages.otherTracker}
          onPress={() => setChoosing(true)}
          isRuled
        />
      ) : (
        <CardSection isRuled>
          <ChoiceGroup
            label={messages.tracker}
            choices={trackers.map(({ id, title }) => ({ value: id, label: title }))}
            value={tracker?.id}
            onChange={selectTracker}
            isStretched
          />
        </CardSection>
      )}
    </Card>
  );
}

function ImportReview({ session, state }: ReviewProps): ReactElement {
  const { profiles } = useAppSnapshot();
  const { profile, tracker, preview, answers } = state;
  const personName = preview?.plan.personName;
  return (
    <>
      <ImportSummary preview={preview} />
      <SourceCard session={session} state={state} />
      <ProfileChooser
        profileId={profile.id}
        onChange={(profileId) =>
          session.updateSelection({ profile: profiles.find(({ id }) => id === profileId) })
        }
      />
      {personName !== undefined && normalizeText(personName) !== normalizeText(profile.name) && (
        <Notice tone="waiting" message={messages.otherPerson(shortenText(personName), profile.name)} />
      )}
      {preview && tracker && (
        <>
          <IncrementalList label={messages.needsAnswer} items={preview.plan.questions}>
            {(questions) =>
              questions.map((question) => (
                <QuestionCard
                  key={question.id}
                  question={question}
                  onAnswer={(answer) =>
                    session.updateSelection({ answers: { ...answers, [question.id]: answer } })
                  }
                  onAddMedication={(name) => session.addMedication(question.id, name)}
                />
              ))
            }
          </IncrementalList>
          {isResultComplete(preview.plan) && <PlanDetails plan={preview.plan} tracker={tracker} />}
          <ColumnEditor
            preview={preview}
            onChange={(mapping) =>
              session.updateSelection({
                mapping,
                answers: { ...answers, person: undefined, unit: undefined },
              })
            }
          />
        </>
      )}
    </>
  );
}

export const ImportScreen = bindProfileContext(function Import({ context }): ReactElement {
  const session = useImportSession(context.profile);
  const { state, errorMessage } = session;
  const plan = state?.preview?.plan;
  const footer = (
    <>
      {errorMessage !== undefined && <Notice isAlert tone="danger" message={errorMessage} />}
      {state ? (
        <Button
          variant="primary"
          label={messages.importFor(state.profile.name)}
          isDisabled={!plan || !isResultComplete(plan) || plan.entries.length === 0}
          onPress={session.importEntries}
        />
      ) : (
        <Button
          variant="primary"
          icon={FileSpreadsheet}
          label={messages.chooseFile}
          onPress={session.chooseFile}
        />
      )}
    </>
  );
  return (
    <Screen title={settingsMessages.importCsv} owner={state?.profile ?? context.profile} footer={footer}>
      {state ? (
        <ImportReview session={session} state={state} />
      ) : (
        <Headline value={messages.introTitle} detail={messages.intro} />
      )}
      {session.progressDialog}
    </Screen>
  );
});
