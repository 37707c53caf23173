/** The handle through which long work reports progress and learns of cancellation. */
export interface Job {
  /**
   * Reports `fraction`, from 0 to 1, and yields to the event loop at intervals. Rejects with `JobCancelledError`.
   * With `isBeforeBlockingCall`, it resolves only once the progress is on screen.
   */
  reportProgress(fraction: number, options?: { isBeforeBlockingCall: boolean }): Promise<void>;
}

export class JobCancelledError extends Error {
  override name = 'JobCancelledError';
}

/** Returns a job whose progress from 0 to 1 covers `[start, end]` of `job`. */
export function createSubJob(job: Job, start: number, end: number): Job {
  return {
    reportProgress: (fraction, ...options) =>
      job.reportProgress(start + fraction * (end - start), ...options),
  };
}

/** Returns a function that hands out `stepCount` consecutive, equal parts of `job`, one per call. */
export function splitJob(job: Job, stepCount: number): () => Job {
  let stepIndex = 0;
  return () => createSubJob(job, stepIndex / stepCount, (stepIndex += 1) / stepCount);
}

/** A job that nobody observes and that is never cancelled. */
export const UNOBSERVED_JOB: Job = { reportProgress: () => Promise.resolve() };
