import type { ComponentType } from 'react';

import type { QueryRunner } from '@/db/database';
import type { EntryRepository } from '@/db/entry-repository';
import type { EntrySchema } from '@/domain/field-schemas';
import type { Entry } from '@/domain/record';
import type { CsvFormat } from '@/serialization/csv/csv-format';
import type { AppSnapshot } from '@/state/app-store';
import type { HeadlineProps } from '@/ui/headline';
import type { IconGlyph } from '@/ui/icon';
import type { AccentColor } from '@/ui/palette';

import type { ProfileContext } from './profile-context';

export interface TrackerProps {
  tracker: TrackerDefinition;
  context: ProfileContext;
}

export interface TrackerCardProps<Summary> extends TrackerProps {
  summary: Summary;
}

export interface TrackerFormProps extends TrackerProps {
  /** The entry to edit. Unset for a new entry. */
  entry?: Entry;
}

/** Everything that shared code knows about a tracker. Only the card is part of the startup bundle. */
export interface TrackerDefinition<T extends Entry = Entry, Summary = unknown> {
  /** The feature's directory name and route segment, and its key in backups. It never changes. */
  id: string;
  title: string;
  /** The label of the buttons that open the form, and the form's title. */
  addLabel: string;
  icon: IconGlyph;
  accent: AccentColor;
  repository: EntryRepository<T>;
  isInTimeline?: boolean;
  /** Describes an entry, without its time, for rows and messages. */
  describeEntry(entry: T, snapshot: AppSnapshot): HeadlineProps;
  /** Reads what the Home card shows. */
  loadSummary(db: QueryRunner, context: ProfileContext): Promise<Summary>;
  /** Whether the card is shown until the user chooses. Defaults to true. */
  isShownByDefault?(summary: Summary, context: ProfileContext): boolean;
  Card: ComponentType<TrackerCardProps<Summary>>;
  Screen: ComponentType<TrackerProps>;
  Form: ComponentType<TrackerFormProps>;
  loadSchema(): Promise<{ entrySchema: EntrySchema<T> }>;
  loadCsvFormat(): Promise<{ csvFormat: CsvFormat<T> }>;
}

/** Type-checks `definition` against its own entry and summary types, then erases them for the registry. */
export function defineTracker<T extends Entry, Summary>(
  definition: TrackerDefinition<T, Summary>,
): TrackerDefinition {
  return definition as unknown as TrackerDefinition;
}
