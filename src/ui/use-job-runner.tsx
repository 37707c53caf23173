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

export function useJobRunner(): JobRunner {
  const [progress, setProgress] = useState<{ title: string; fraction: number }>();
  const activeJob = useRef<AbortController>(undefined);
  const cancelJob = (): void => activeJob.current?.abort();
  useEffect(() => () => activeJob.current?.abort(), []);

  async function runJob<T>(title: string, task: (job: Job) => Promise<T>): Promise<T | undefined> {
    if (activeJob.current) return undefined;
    const { signal } = (activeJob.current = new AbortController());
    let shownPercent = -1;
    const job: Job = {
      async reportProgress(fraction) {
        const percent = Math.floor(fraction * 100);
        if (percent !== shownPercent) setProgress({ title, fraction });
        shownPercent = percent;
        await new Promise((resolve) => setTimeout(resolve));
        if (signal.aborted) throw new JobCancelledError('The job was cancelled');
      },
    };
    try {
      await job.reportProgress(0);
      return await task(job);
    } catch (error) {
      if (error instanceof JobCancelledError) return undefined;
      throw error;
    } finally {
      activeJob.current = undefined;
      setProgress(undefined);
    }
  }

  const progressDialog = progress ? (
    <Dialog title={progress.title} onDismiss={cancelJob}>
      <ProgressBar label={progress.title} fraction={progress.fraction} color="ink" />
      <Button label={commonMessages.cancel} onPress={cancelJob} />
    </Dialog>
  ) : null;
  return { runJob, progressDialog };
}
