import { observable, runInAction } from 'mobx';
import { Observer } from 'mobx-react-lite';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { JobCancelledError, type Job } from '@/domain/job';
import { commonMessages } from '@/i18n/messages/common';

import { Button } from './button';
import { Dialog } from './dialog';
import { Column, Row } from './layout';
import { ProgressBar } from './progress';
import { useColors } from './theme';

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
const DIALOG_OPENING_MS = 100;

export function useJobRunner(): JobRunner {
  const colors = useColors();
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
      async reportProgress(fraction, { isBeforeBlockingCall } = { isBeforeBlockingCall: false }) {
        if (isBeforeBlockingCall || performance.now() - yieldedAt >= TIME_SLICE_MS) {
          if (isBeforeBlockingCall || performance.now() - startedAt >= DIALOG_DELAY_MS) {
            setTitle(title);
            runInAction(() => percent.set(Math.floor(fraction * 100)));
          }
          await new Promise((resolve) => setTimeout(resolve, isBeforeBlockingCall ? DIALOG_OPENING_MS : 0));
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
      <Row gap="md">
        {/* The platform animates this, so it keeps turning during a blocking call. */}
        <ActivityIndicator aria-hidden color={colors.ink} />
        <Column basis={0}>
          <Observer>
            {() => <ProgressBar label={shownTitle} fraction={percent.get() / 100} color="ink" />}
          </Observer>
        </Column>
      </Row>
      <Button label={commonMessages.cancel} onPress={cancelJob} />
    </Dialog>
  ) : null;
  return { runJob, progressDialog };
}
