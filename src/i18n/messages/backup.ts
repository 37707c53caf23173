export const backupMessages = {
  title: 'Back up',
  introduction:
    'A backup is one file with every profile, entry and setting. Keep it somewhere other than this device, or send it to another caregiver to merge.',
  protection: 'Protection',
  withPassphrase: 'With a passphrase',
  withoutPassphrase: 'No passphrase',
  passphrase: 'Passphrase',
  passphraseHint: 'Four or more unrelated words make a good one.',
  repeatPassphrase: 'Repeat passphrase',
  showPassphrase: 'Show passphrase',
  passphraseTooShort: (minLength: number): string => `Use at least ${minLength} characters.`,
  passphraseMismatch: 'The two passphrases are not the same.',
  forgottenWarning:
    'A forgotten passphrase cannot be recovered, and nobody can open the backup without it. Write it down.',
  unprotectedWarning: 'Anyone who gets this file can read your family’s health records.',
  save: 'Save backup',
  creating: 'Making the backup…',
  created: 'Backup made. Check that the file arrived where you keep it.',
  tooLarge: 'There are more records than one backup can hold. Use Export CSV to keep a copy of them.',
  prompt: 'Some entries are over a month old and in no backup. They exist only on this device.',
  promptAction: 'Back up now',
  promptDismiss: 'Not now',
};
