/** Each count comes with its text in the device's number format. */
const createCountMessage =
  (singular: string, plural: string) =>
  (count: number, countText: string): string =>
    `${countText} ${count === 1 ? singular : plural}`;

export const restoreMessages = {
  title: 'Restore or merge',
  chooseTitle: 'Open a backup',
  chooseMessage:
    'Its records are merged with those on this device. You see what would change before anything is saved.',
  chooseFile: 'Choose backup file',
  chooseOtherFile: 'Choose another file',
  locked: (fileName: string): string => `${fileName} is protected with a passphrase.`,
  passphraseMissing: 'Enter the passphrase of this backup.',
  unlock: 'Open backup',
  reading: 'Checking the backup…',
  comparing: 'Comparing the records…',
  applying: 'Saving the records…',
  errors: {
    foreignFile:
      'This file is not a Family Health Log backup. Nothing was changed. For a spreadsheet, use Import CSV in Settings.',
    newerFormat:
      'This backup was made by a newer version of the app. Nothing was changed. Update the app, then try again.',
    damagedFile:
      'This backup is incomplete or damaged. Nothing was changed. Copy or send it again, or choose another backup.',
    tooLarge:
      'This file is too large: a backup holds up to 1,000,000 records and 200 MB. Nothing was changed.',
    wrongPassphrase:
      'This passphrase does not open the backup. Check its capitals and spaces, then try again.',
    excessiveWorkFactor:
      'This file’s protection needs more memory than a phone has. Nothing was changed. Decrypt it with the age program on a computer first.',
    unsupportedEncryption:
      'This file is locked with a key instead of a passphrase. Nothing was changed. Decrypt it with the age program on a computer first.',
    readFailed: 'Could not read the file. Nothing was changed. Try again.',
    writeFailed:
      'Could not save the records. Nothing was changed. Check that this device has free space, then try again.',
    stalePreview:
      'The records on this device changed meanwhile, so nothing was saved. Check the preview again.',
  },
  backupDate: (dateTime: string): string => `Backup made: ${dateTime}`,
  newEntries: createCountMessage('new entry', 'new entries'),
  noNewEntries: 'No new entries',
  noChanges: 'Nothing would change',
  added: 'New',
  updated: 'Changed',
  profile: 'Profile',
  profiles: 'Profiles',
  medication: 'Medication',
  medications: 'Medications',
  collectionSummary: (collection: string, summary: string): string => `${collection}: ${summary}`,
  settingsChanged: { label: 'Settings', value: 'As in the backup' },
  profileQuestions: 'Same person?',
  profileQuestion: (name: string): string => `Is ${name} in the backup someone on this device?`,
  profileQuestionHint:
    'Their records are joined and their doses are checked together. This cannot be undone.',
  separateProfile: 'No, someone else',
  medicationQuestions: 'Same medication?',
  medicationQuestion: (medication: string, name: string): string =>
    `Is ${medication} in the backup one of ${name}’s medications on this device?`,
  medicationQuestionHint:
    'A joined medication keeps the longer interval and the lower daily limit. Check it against the label afterwards.',
  separateMedication: 'No, another one',
  sameAs: (name: string): string => `Yes, ${name}`,
  nameWithDetail: (name: string, detail: string): string => `${name} (${detail})`,
  answerRequired: 'Answer each question first.',
  fileDeletions: {
    title: 'Deleted in the backup',
    accept: 'Delete here too',
    accepted: createCountMessage(
      'record on this device would be deleted.',
      'records on this device would be deleted.',
    ),
    undo: 'Keep here',
    undone: createCountMessage('record stays on this device.', 'records stay on this device.'),
  },
  localDeletions: {
    title: 'Deleted on this device',
    accept: 'Leave deleted',
    accepted: createCountMessage(
      'record in the backup stays deleted.',
      'records in the backup stay deleted.',
    ),
    undo: 'Bring back',
    undone: createCountMessage('record would come back.', 'records would come back.'),
  },
  showMore: 'Show more',
  conflictsTitle: 'Doses too close together',
  conflictsMessage:
    'These doses in the backup are too close to doses on this device. If too much may have been given, call a poison centre or a clinician now. If one dose was logged twice, delete one of the two.',
  openDose: 'Open this dose',
  restore: 'Restore',
  merge: 'Merge',
  restored: 'Backup restored.',
  merged: 'Backup merged.',
};

export type DeletionMessages = typeof restoreMessages.fileDeletions;
