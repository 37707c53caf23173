export const gymMessages = {
  title: 'Gym',
  add: 'Add workout',
  edit: 'Edit workout',
  empty: 'Add a workout to see your minutes per week.',
  activity: 'Activity',
  requiredActivity: 'Enter an activity.',
  duration: 'Duration',
  recent: 'Recent workouts',
  thisWeek: 'This week',
  weekOf: (date: string): string => `Week of ${date}`,
  chartSummary: (weekCount: number, maximum: string): string =>
    `Minutes per week, for ${weekCount} weeks with workouts. Highest ${maximum}.`,
};
