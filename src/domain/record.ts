import type { Instant } from './time';

export interface StoredRecord {
  id: string;
  createdAt: Instant;
  /** Never decreases, even if the device clock does, so the later of two edits can be identified. */
  updatedAt: Instant;
}

export interface Entry extends StoredRecord {
  profileId: string;
}

/** A record before the repository assigns its timestamps. */
export type Draft<T extends StoredRecord> = Omit<T, 'createdAt' | 'updatedAt'>;

/** The tracker-specific fields of an entry. */
export type EntryFields<T extends Entry> = Omit<T, keyof Entry>;

/** Maximum text lengths, in Unicode code points. */
export const TEXT_LIMITS = { profileName: 40, unit: 20, label: 80, note: 500 } as const;
