import { useState, type ReactElement } from 'react';

import { backupMessages } from '@/i18n/messages/backup';
import { Chip } from '@/ui/chip';
import { TextField } from '@/ui/form/text-field';
import { Row } from '@/ui/layout';

/** The form's `passphrase` field and, for a new passphrase, its `repetition` field. */
export function PassphraseFields({ isNew = false }: { isNew?: boolean }): ReactElement {
  const [isShown, setShown] = useState(false);
  const inputProps = { secureTextEntry: !isShown, autoCapitalize: 'none' } as const;
  return (
    <>
      <TextField
        name="passphrase"
        label={backupMessages.passphrase}
        hint={isNew ? backupMessages.passphraseHint : undefined}
        autoFocus
        {...inputProps}
      />
      {isNew && <TextField name="repetition" label={backupMessages.repeatPassphrase} {...inputProps} />}
      <Row>
        <Chip
          role="checkbox"
          label={backupMessages.showPassphrase}
          isSelected={isShown}
          onPress={() => setShown(!isShown)}
        />
      </Row>
    </>
  );
}
