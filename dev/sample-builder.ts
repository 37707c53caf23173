import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

import type * as schema from '@/db/schema';
import type { StoredRecord } from '@/domain/record';
import type { Instant } from '@/domain/time';

export type TableName = Exclude<keyof typeof schema, 'settings' | 'tombstones' | 'pendingVacuum'>;
type Row<Name extends TableName> = (typeof schema)[Name]['$inferSelect'];
export type SampleRows = { [Name in TableName]: Row<Name>[] };

/** Collects seeded random rows, and drops entries that lie after `now` or beyond `entryCount`. */
export class SampleBuilder {
  /** Parents come before their children, as foreign keys require. */
  readonly rows: SampleRows = {
    profiles: [],
    medications: [],
    doseEntries: [],
    temperatureEntries: [],
    symptomEntries: [],
    waterEntries: [],
    mealEntries: [],
    sleepEntries: [],
    weightEntries: [],
    workoutEntries: [],
    cycleEntries: [],
  };
  remainingCount: number;
  private readonly generator;

  constructor(
    seed: number,
    entryCount: number,
    readonly now: Instant,
    readonly timeZone: string,
  ) {
    this.generator = xoroshiro128plus(seed);
    this.remainingCount = entryCount;
  }

  drawInteger(min: number, max: number): number {
    return uniformInt(this.generator, min, max);
  }

  drawItem<T>(items: readonly T[]): T {
    return items[this.drawInteger(0, items.length - 1)] as T;
  }

  addRecord<Name extends TableName>(
    name: Name,
    createdAt: Instant,
    fields: Omit<Row<Name>, keyof StoredRecord>,
  ): Row<Name> {
    const hex = Array.from({ length: 4 }, () =>
      this.drawInteger(0, 0xffffffff).toString(16).padStart(8, '0'),
    ).join('');
    const id = hex.replace(/^(.{8})(.{4}).(.{3}).(.{3})/, '$1-$2-4$3-8$4-');
    const row = { id, createdAt, updatedAt: createdAt, ...fields } as Row<Name>;
    this.rows[name].push(row);
    return row;
  }

  addEntry<Name extends TableName>(
    name: Name,
    createdAt: Instant,
    fields: Omit<Row<Name>, keyof StoredRecord>,
  ): void {
    if (createdAt > this.now || this.remainingCount === 0) return;
    this.remainingCount -= 1;
    this.addRecord(name, createdAt, fields);
  }
}
