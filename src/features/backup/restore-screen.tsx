import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import type { ReactElement } from 'react';

import { restoreMessages as messages } from '@/i18n/messages/backup-restore';
import { commonMessages } from '@/i18n/messages/common';
import { useAppSnapshot } from '@/state/app-context';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { acceptValue, rejectField, type FormResult } from '@/ui/form/field-result';
import { FormScreen } from '@/ui/form/form-screen';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';

import { DoseConflicts } from './dose-conflicts';
import { PassphraseFields } from './passphrase-fields';
import { PreviewScreen } from './preview-screen';
import { returnHome, useRestoreFlow } from './use-restore-flow';

function parsePassphrase({ passphrase }: { passphrase: string }): FormResult<string> {
  return passphrase === '' ? rejectField('passphrase', messages.passphraseMissing) : acceptValue(passphrase);
}

export function RestoreScreen(): ReactElement {
  const snapshot = useAppSnapshot();
  const { step, errorCode, progressDialog, selectFile, unlockFile, updateChoices, applyPreview } =
    useRestoreFlow();
  const errorNotice = errorCode && <Notice isAlert tone="danger" message={messages.errors[errorCode]} />;

  function renderStep(): ReactElement {
    switch (step.name) {
      case 'selection':
        return (
          <Screen
            title={messages.title}
            footer={<Button variant="primary" label={messages.chooseFile} onPress={selectFile} />}
          >
            {errorNotice}
            <EmptyState icon={ArchiveRestore} title={messages.chooseTitle} message={messages.chooseMessage} />
          </Screen>
        );
      case 'passphrase':
        return (
          <FormScreen
            title={messages.title}
            submitLabel={messages.unlock}
            initialValues={{ passphrase: '' }}
            parseValues={parsePassphrase}
            // The form stays open until the preview replaces it.
            onSubmit={(passphrase) => unlockFile(step.bytes, passphrase).then(() => ({}))}
          >
            {errorNotice ?? <Text>{messages.locked(step.fileName)}</Text>}
            <PassphraseFields />
            <Button variant="quiet" label={messages.chooseOtherFile} onPress={selectFile} />
          </FormScreen>
        );
      case 'preview':
        return (
          <PreviewScreen
            preview={step.preview}
            errorNotice={errorNotice}
            onChangeChoices={(changes) => updateChoices(step.preview, changes)}
            onSelectFile={selectFile}
            onApply={() => applyPreview(step.preview)}
          />
        );
      case 'conflicts':
        return (
          <Screen
            title={messages.title}
            hasBackButton={false}
            footer={<Button variant="primary" label={commonMessages.goHome} onPress={returnHome} />}
          >
            <DoseConflicts conflicts={step.conflicts} context={snapshot} isSaved />
          </Screen>
        );
    }
  }

  return (
    <>
      {renderStep()}
      {progressDialog}
    </>
  );
}
