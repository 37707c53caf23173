import { observable, runInAction } from 'mobx';
import { Observer } from 'mobx-react-lite';
import { useEffect, useRef, useState, type ReactElement } from 'react';

import { JobCancelledError, type Job } from '@/domain/job';
import { commonMessages } from '@/i18n/messages/common';

import { Button } from './button';
import { Dialog } from './dialog';
import { ProgressBar } from './progress';

interface JobRunner {
  /** Runs `task` behind the progress dialog. Resolves to undefined if it was cancelled or another is running. */
  runJob<T>(title: string, task: (job: Job) => Promise<T>): Promise<T | undefined>;
  /** Must be rendered by the caller. */
  progressDialog: ReactElement | null;
}

/** How long a job runs before the event loop gets a turn. */
const TIME_SLICE_MS = 40;
/** A job that ends sooner shows no dialog, which would only flicker. */
const DIALOG_DELAY_MS = 120;

export function useJobRunner(): JobRunner {
  const [shownTitle, setTitle] = useState<string>();
  const [percent] = useState(() => observable.box(0));
  const activeJob = useRef<AbortController>(undefined);
  const cancelJob = (): void => activeJob.current?.abort();
  useEffect(() => () => activeJob.current?.abort(), []);

  async function runJob<T>(title: string, task: (job: Job) => Promise<T>): Promise<T | undefined> {
    if (activeJob.current) return undefined;
    const { signal } = (activeJob.current = new AbortController());
    const startedAt = performance.now();
    let yieldedAt = startedAt;
    const job: Job = {
      async reportProgress(fraction) {
        if (performance.now() - yieldedAt >= TIME_SLICE_MS) {
          yieldedAt = performance.now();
          if (yieldedAt - startedAt >= DIALOG_DELAY_MS) {
            setTitle(title);
            runInAction(() => percent.set(Math.floor(fraction * 100)));
          }
          await new Promise((resolve) => setTimeout(resolve));
          yieldedAt = performance.now();
        }
        if (signal.aborted) throw new JobCancelledError('The job was cancelled');
      },
    };
    try {
      return await task(job);
    } catch (error) {
      if (error instanceof JobCancelledError) return undefined;
      throw error;
    } finally {
      activeJob.current = undefined;
      setTitle(undefined);
    }
  }

  // Only the bar observes `percent`, so progress does not render the caller's screen.
  const progressDialog = shownTitle ? (
    <Dialog title={shownTitle} onDismiss={cancelJob}>
      <Observer>
        {() => <ProgressBar label={shownTitle} fraction={percent.get() / 100} color="ink" />}
      </Observer>
      <Button label={commonMessages.cancel} onPress={cancelJob} />
    </Dialog>
  ) : null;
  return { runJob, progressDialog };
}
