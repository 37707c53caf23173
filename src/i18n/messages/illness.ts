import { formatCount } from './units';

export const illnessMessages = {
  household: 'Household',
  timeline: 'Timeline',
  timelineDetail: 'Temperatures, doses, symptoms and water',
  episodes: 'Illness episodes',
  episodesDetail: 'Onset, peak and doses of each illness',
  report: "Doctor's report",
  reportDetail: 'To show at the clinic, or print',
  timelineEmpty: 'Temperatures, doses, symptoms and water appear here together, as they happened.',
  householdEmptyTitle: 'Nothing to watch right now',
  householdEmpty:
    'Anyone with a fever reading in the last 48 hours, a running countdown or a dose due appears here.',
  everyoneElse: 'Everyone else',
  noTemperature: 'No temperature logged',
  medicationState: (medication: string, state: string): string => `${medication}: ${state}`,
  episodesEmptyTitle: 'No illness episodes',
  episodesEmpty:
    'An episode starts by itself with a fever reading or a symptom, and ends after 48 hours with neither.',
  ongoing: 'Ongoing',
  illnessDay: (dayNumber: number): string => `Day ${dayNumber} of illness`,
  signsOver: (days: string): string => `Fever or symptoms logged over ${days}`,
  onset: 'Onset',
  peak: 'Peak',
  lastFever: 'Last fever reading',
  doses: 'Doses',
  siteUnknown: 'Site not recorded',
  noFeverReadings: 'No reading reached the fever threshold',
  readingsSinceFever: (readingCount: number): string =>
    readingCount === 0
      ? 'No readings after it'
      : `${formatCount(readingCount, 'reading')} below the threshold after it`,
  doseCount: (medication: string, doseCount: number): string =>
    `${medication}: ${formatCount(doseCount, 'dose')}`,
  noneLogged: 'None logged',
};
