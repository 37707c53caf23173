import type { ReportData } from '@/db/report-queries';
import { findTotal, type DailyTotal } from '@/domain/daily-total';
import type { DoseEntry } from '@/domain/dose';
import { groupBy } from '@/domain/group-by';
import { calculateSum } from '@/domain/math';
import { calculateAge, type Profile } from '@/domain/profile';
import type { SymptomEntry } from '@/domain/symptom';
import { normalizeText } from '@/domain/text';
import { toLocalDate } from '@/domain/zoned-time';
import { joinDetails } from '@/i18n/date-formatter';
import {
  createFact,
  describeDoses,
  describeOnset,
  describeSite,
  listTemperatureFacts,
  type Fact,
  type IllnessContext,
} from '@/i18n/describe-illness';
import { listSymptomNames } from '@/i18n/describe-symptoms';
import { illnessMessages } from '@/i18n/messages/illness';
import { reportMessages } from '@/i18n/messages/report';
import { unitMessages } from '@/i18n/messages/units';

export interface ReportContext extends IllnessContext {
  profile: Profile;
}

/** The report as plain text, shared by the screen and the printed page. The chart follows `summary`. */
interface ReportContent {
  title: string;
  dates: string;
  summary: Fact[];
  details: Fact[];
  source: string;
}

function listPersonFacts({ weight }: ReportData, { profile, formatter }: ReportContext): Fact[] {
  const { birthDate, allergies } = profile;
  const notRecorded = { value: reportMessages.notRecorded };
  return [
    createFact(reportMessages.age, [
      birthDate
        ? {
            value: unitMessages.age(calculateAge(birthDate, formatter.today)),
            details: [reportMessages.born(formatter.formatFullDate(birthDate))],
          }
        : notRecorded,
    ]),
    createFact(reportMessages.weight, [
      weight
        ? {
            value: formatter.formatWeight(weight),
            details: [reportMessages.measuredOn(formatter.formatFullDate(weight.measuredOn))],
          }
        : notRecorded,
    ]),
    createFact(reportMessages.allergies, [allergies === null ? notRecorded : { value: allergies }]),
  ];
}

/** Lists the ingredients of the medication of `doses`, then one line of times and amounts per day. */
function listDoseLines(doses: DoseEntry[], { formatter, timeZone, medications }: ReportContext): string[] {
  const ingredients = medications.find(({ id }) => id === doses[0]?.medicationId)?.ingredients.join(', ');
  const dayLines = [...groupBy(doses, (dose) => toLocalDate(dose.givenAt, timeZone))].map(
    ([date, dayDoses]) => {
      const texts = dayDoses.map(({ givenAt, amount, unit, overrideWarning }) =>
        reportMessages.dose(
          formatter.formatTime(givenAt),
          formatter.formatQuantity(amount, unit),
          overrideWarning,
        ),
      );
      return reportMessages.dayLine(formatter.formatDate(date, 'short'), texts.join(', '));
    },
  );
  return ingredients ? [reportMessages.ingredients(ingredients), ...dayLines] : dayLines;
}

function describeSymptoms(symptoms: readonly SymptomEntry[], { formatter, timeZone }: ReportContext): Fact {
  const observations = symptoms.flatMap(({ codes, customLabels, observedAt }) =>
    listSymptomNames({ codes: codes.filter((code) => code !== 'wetNappy'), customLabels }).map((name) => ({
      name,
      date: toLocalDate(observedAt, timeZone),
    })),
  );
  const items = [...groupBy(observations, ({ name }) => normalizeText(name)).values()].map(
    ([first, ...later]) => ({
      value: reportMessages.symptomCount(first.name, later.length + 1),
      details: [formatter.formatDateRange(first.date, (later.at(-1) ?? first).date)],
    }),
  );
  return createFact(reportMessages.symptoms, items);
}

function describeFluids({ waterTotals, wetNappyTotals }: ReportData, { formatter }: ReportContext): Fact {
  const describeTotals = (water: number | undefined, nappyCount: number | undefined): string =>
    joinDetails(
      !!water && reportMessages.water(formatter.formatWater(water)),
      !!nappyCount && reportMessages.wetNappies(nappyCount),
    );
  const sumTotals = (totals: DailyTotal[]): number => calculateSum(totals.map(({ total }) => total));
  const dates = [...new Set([...waterTotals, ...wetNappyTotals].map(({ date }) => date))].sort();
  const details = dates.map((date) =>
    reportMessages.dayLine(
      formatter.formatDate(date, 'short'),
      describeTotals(findTotal(waterTotals, date), findTotal(wetNappyTotals, date)),
    ),
  );
  const value = describeTotals(sumTotals(waterTotals), sumTotals(wetNappyTotals));
  return createFact(reportMessages.fluids, value ? [{ value, details }] : []);
}

/** Answers a nurse's questions in the order in which they are asked. */
export function buildReportContent(data: ReportData, context: ReportContext): ReportContent {
  const { profile, formatter, now, timeZone } = context;
  return {
    title: reportMessages.title(profile.name),
    dates: unitMessages.range(
      formatter.formatFullDate(data.dates.startDate),
      formatter.formatFullDate(data.dates.endDate),
    ),
    summary: [
      ...listPersonFacts(data, context),
      createFact(
        illnessMessages.onset,
        data.episodes.map((episode) => describeOnset(episode, context)),
      ),
      ...listTemperatureFacts(data.temperatures, context),
    ],
    details: [
      describeDoses(data.doses, context, (doses) => listDoseLines(doses, context)),
      describeSymptoms(data.symptoms, context),
      describeFluids(data, context),
    ],
    source: reportMessages.source(formatter.formatDateTime(now), timeZone),
  };
}

/** The lists that follow the first printed page. An empty list is left out. */
export function listAppendices(
  { temperatures, doses, symptoms }: ReportData,
  { formatter }: ReportContext,
): { title: string; lines: string[] }[] {
  const notes = [
    ...temperatures.map(({ takenAt, note }) => ({ instant: takenAt, note })),
    ...doses.map(({ givenAt, note }) => ({ instant: givenAt, note })),
    ...symptoms.map(({ observedAt, note }) => ({ instant: observedAt, note })),
  ]
    .filter(({ note }) => note !== null)
    .sort((left, right) => left.instant - right.instant);
  return [
    {
      title: reportMessages.readings,
      lines: temperatures.map((reading) =>
        joinDetails(
          formatter.formatDateTime(reading.takenAt),
          formatter.formatTemperature(reading.valueC),
          describeSite(reading),
        ),
      ),
    },
    {
      title: reportMessages.notes,
      lines: notes.map(({ instant, note }) => joinDetails(formatter.formatDateTime(instant), note)),
    },
  ].filter(({ lines }) => lines.length > 0);
}
