import { upsertRows } from '@/db/bulk-write';
import type { Database } from '@/db/database';
import { replaceSettings } from '@/db/household';
import * as schema from '@/db/schema';

import type { SampleHousehold } from './sample-household';
import type { TableName } from './sample-builder';

export function insertHousehold(database: Database, { settings, rows }: SampleHousehold): Promise<void> {
  return database.commitTransaction(async (transaction) => {
    await replaceSettings(transaction, settings);
    for (const [name, tableRows] of Object.entries(rows))
      await upsertRows(transaction, schema[name as TableName], tableRows);
  });
}
