import type { Medication } from '@/domain/medication';
import type { Profile } from '@/domain/profile';
import type { Entry } from '@/domain/record';
import { PROFILES, type RecordLists, type SnapshotRecord } from '@/domain/snapshot';
import { joinDetails } from '@/i18n/date-formatter';
import { restoreMessages as messages } from '@/i18n/messages/backup-restore';
import type { AppSnapshot } from '@/state/app-store';
import type { TrackerDefinition } from '@/tracker/tracker-definition';

/** The app's snapshot, with the profiles and medications of both the device and the file. */
export interface PreviewContext extends AppSnapshot {
  trackers: readonly TrackerDefinition[];
}

const getRecordName = (record: SnapshotRecord): string => (record as Profile | Medication).name;

export function getOwnerName(
  { profileId }: SnapshotRecord,
  { profiles }: Pick<AppSnapshot, 'profiles'>,
): string {
  return profiles.find(({ id }) => id === profileId)?.name ?? '';
}

export interface CollectionSummary {
  label: string;
  /** The names of the collection's profiles or medications, or its number of entries. */
  value: string;
}

export function summarizeRecords(
  lists: RecordLists,
  { trackers, formatter }: PreviewContext,
): CollectionSummary[] {
  return [...lists].map(([collection, records]) => {
    const tracker = trackers.find(({ id }) => id === collection);
    if (tracker) return { label: tracker.title, value: formatter.formatNumber(records.length) };
    const label = collection === PROFILES ? messages.profiles : messages.medications;
    return { label, value: [...new Set(records.map(getRecordName))].join(', ') };
  });
}

/** Describes the record at `index` of all `lists` together, each list from its newest record. */
export function describeRecord(
  lists: RecordLists,
  index: number,
  context: PreviewContext,
): { value: string; detail: string } {
  let offset = index;
  for (const [collection, records] of lists) {
    const record = records.at(-1 - offset);
    offset -= records.length;
    if (!record) continue;

    const ownerName = getOwnerName(record, context);
    const tracker = context.trackers.find(({ id }) => id === collection);
    if (!tracker) {
      const kind = collection === PROFILES ? messages.profile : messages.medication;
      return { value: getRecordName(record), detail: joinDetails(kind, ownerName) };
    }
    const entry = record as Entry;
    const instant = tracker.repository.getInstant(entry);
    const time =
      instant === undefined
        ? context.formatter.formatDate(tracker.repository.getDate(entry, context.timeZone))
        : context.formatter.formatDateTime(instant);
    return {
      value: tracker.describeEntry(entry, context).value,
      detail: joinDetails(tracker.title, ownerName, time),
    };
  }
  throw new RangeError(`index ${index} exceeds the number of records in lists`);
}
