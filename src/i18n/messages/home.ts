export const homeMessages = {
  title: 'Home',
  settings: 'Settings',
  switchProfile: 'Switch profile',
  switcherLabel: (name: string): string => `${name}, switch profile`,
  activeProfile: 'Active',
  addProfile: 'Add profile',
  editProfile: 'Edit profile',
  chooseCards: 'Hide or show cards',
  chooseCardsHint: 'Hiding a card deletes nothing.',
};
