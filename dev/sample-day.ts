import { addDays } from '@/domain/local-date';
import { roundToDecimals } from '@/domain/math';
import type { Medication } from '@/domain/medication';
import type { Profile } from '@/domain/profile';
import { HOUR_MS, MINUTE_MS, type Instant, type LocalDate } from '@/domain/time';
import { toInstant } from '@/domain/zoned-time';

import type { SampleBuilder } from './sample-builder';
import { addDose } from './sample-illness';

export interface SampleMember {
  profile: Profile;
  vitamin: Medication;
  weightKg: number;
  isAdult: boolean;
  isToddler: boolean;
}

const MEALS = [
  {
    mealType: 'breakfast',
    hour: 7.5,
    calories: 420,
    descriptions: ['Porridge with berries', 'Toast and eggs', 'Yoghurt and muesli'],
  },
  { mealType: 'snack', hour: 10.5, calories: 110, descriptions: ['Apple', 'Banana'] },
  {
    mealType: 'lunch',
    hour: 12.5,
    calories: 610,
    descriptions: ['Lentil soup', 'Chicken sandwich', 'Pasta salad'],
  },
  { mealType: 'snack', hour: 15.5, calories: 180, descriptions: ['Crackers and cheese', 'Almonds'] },
  {
    mealType: 'dinner',
    hour: 18.5,
    calories: 720,
    descriptions: ['Vegetable curry', 'Salmon and rice', 'Bean chilli'],
  },
] as const;
const ACTIVITIES = ['Running', 'Swimming', 'Strength', 'Yoga', 'Cycling'];
const CYCLE_DAYS = 28;

/** Adds one member's routine entries for `date`, which lies `daysAgo` days back. */
export function addRoutineDay(
  builder: SampleBuilder,
  member: SampleMember,
  date: LocalDate,
  daysAgo: number,
): void {
  const { profile, vitamin, weightKg, isAdult, isToddler } = member;
  const common = { profileId: profile.id };
  const noon = toInstant({ date, time: '12:00' }, builder.timeZone);
  const drawTime = (hour: number): Instant =>
    noon + (hour - 12) * HOUR_MS + builder.drawInteger(-25, 25) * MINUTE_MS;

  const wakeAt = drawTime(6.5);
  builder.addEntry('sleepEntries', wakeAt, {
    ...common,
    startAt: drawTime(isAdult ? -1 : -4.5),
    endAt: wakeAt,
    quality: builder.drawInteger(2, 5),
    localDate: date,
    nightDate: date,
  });
  addDose(builder, vitamin, drawTime(8));
  for (let hour = 7; hour <= 19; hour += 2) {
    const loggedAt = drawTime(hour);
    builder.addEntry('waterEntries', loggedAt, {
      ...common,
      amountMl: builder.drawItem(isAdult ? [250, 250, 250, 500] : [100, 150, 250]),
      loggedAt,
      localDate: date,
    });
  }
  for (const { mealType, hour, calories, descriptions } of MEALS) {
    const eatenAt = drawTime(hour);
    const portion = builder.drawInteger(80, 120) / (isAdult ? 100 : 160);
    builder.addEntry('mealEntries', eatenAt, {
      ...common,
      mealType,
      description: builder.drawItem(descriptions),
      calories: Math.round(calories * portion),
      eatenAt,
      localDate: date,
    });
  }
  if (isAdult || daysAgo % 14 === 3) {
    const valueKg = isAdult
      ? weightKg + 1.5 * Math.sin(daysAgo / 60) + builder.drawInteger(-4, 4) / 10
      : weightKg / (1 + daysAgo / 2500);
    builder.addEntry('weightEntries', wakeAt, {
      ...common,
      valueKg: roundToDecimals(valueKg, 1),
      enteredUnit: 'kg',
      measuredOn: date,
      note: null,
    });
  }
  if (isAdult && builder.drawInteger(0, 9) < 6) {
    builder.addEntry('workoutEntries', drawTime(18), {
      ...common,
      date,
      activity: builder.drawItem(ACTIVITIES),
      durationMin: builder.drawInteger(4, 12) * 5,
      note: null,
    });
  }
  if (isAdult && profile.sex === 'female' && daysAgo % CYCLE_DAYS === 5) {
    builder.addEntry('cycleEntries', noon, {
      ...common,
      startDate: date,
      endDate: addDays(date, builder.drawInteger(3, 4)),
      flow: 'medium',
    });
  }
  if (isToddler) {
    const napEndAt = drawTime(14.5);
    builder.addEntry('sleepEntries', napEndAt, {
      ...common,
      startAt: drawTime(13),
      endAt: napEndAt,
      quality: null,
      localDate: date,
      nightDate: null,
    });
    for (let hour = 7; hour <= 19; hour += 2) {
      const observedAt = drawTime(hour);
      builder.addEntry('symptomEntries', observedAt, {
        ...common,
        codes: ['wetNappy'],
        customLabels: [],
        observedAt,
        note: null,
      });
    }
  }
}
