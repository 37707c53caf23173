export const waterMessages = {
  title: 'Water',
  add: 'Add water',
  edit: 'Edit water',
  empty: 'Tap an amount below each time a drink is finished.',
  amount: 'Amount',
  custom: 'Custom',
  progress: (total: string, goal: string): string => `${total} of ${goal}`,
  progressLabel: "Today's water against the goal",
  remaining: (amount: string): string => `${amount} to go today`,
  goalMet: 'Goal met',
  quickAdd: (amount: string): string => `+${amount}`,
};
