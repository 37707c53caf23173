import type { Job } from '@/domain/job';

const BATCH_SIZE = 500;

/** Calls `processBatch` on consecutive slices of `items`, reporting progress after each. */
export async function processInBatches<T>(
  items: readonly T[],
  job: Job,
  processBatch: (batch: T[]) => void,
): Promise<void> {
  for (let offset = 0; offset < items.length; offset += BATCH_SIZE) {
    processBatch(items.slice(offset, offset + BATCH_SIZE));
    await job.reportProgress(Math.min(1, (offset + BATCH_SIZE) / items.length));
  }
}
