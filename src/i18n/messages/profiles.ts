import type { ProfileColor, Sex } from '@/domain/profile';

export const profileMessages = {
  createTitle: 'Create profile',
  editTitle: 'Edit profile',
  firstProfile: 'Who are you keeping records for? You can add the rest of the household later.',
  restore: 'Restore from a backup',
  name: 'Name',
  requiredName: 'Enter a name.',
  birthDate: 'Birth date',
  sex: 'Sex',
  sexHint: 'Used only to show the Cycle card.',
  sexes: { female: 'Female', male: 'Male', other: 'Other' } satisfies Record<Sex, string>,
  color: 'Colour',
  colors: {
    blue: 'Blue',
    plum: 'Plum',
    teal: 'Teal',
    violet: 'Violet',
    brown: 'Brown',
    slate: 'Slate',
  } satisfies Record<ProfileColor, string>,
  allergies: 'Allergies',
  allergiesHint: "Shown when you log a dose, and in the doctor's report.",
  waterGoalHint: (goal: string): string => `Leave empty to use the household's goal of ${goal}.`,
  deleteProfile: 'Delete profile',
  deleteTitle: (name: string): string => `Delete ${name}?`,
  deleteMessage: 'The profile, its medications and all of its entries will be erased from this device.',
};
