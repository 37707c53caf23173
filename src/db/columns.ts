import { customType } from 'drizzle-orm/sqlite-core';

import type { Instant, LocalDate } from '@/domain/time';

/** An `Instant`, stored as ISO 8601 text in UTC, which sorts chronologically. */
export const instant = customType<{ data: Instant; driverData: string }>({
  dataType: () => 'text',
  toDriver: (value) => new Date(value).toISOString(),
  fromDriver: (value) => Date.parse(value),
});

export const localDate = customType<{ data: LocalDate }>({ dataType: () => 'text' });
