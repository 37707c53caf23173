import { calorieTracker } from '@/features/calories/tracker';
import { cycleTracker } from '@/features/cycle/tracker';
import { doseTracker } from '@/features/doses/tracker';
import { gymTracker } from '@/features/gym/tracker';
import { sleepTracker } from '@/features/sleep/tracker';
import { symptomTracker } from '@/features/symptoms/tracker';
import { temperatureTracker } from '@/features/temperature/tracker';
import { waterTracker } from '@/features/water/tracker';
import { weightTracker } from '@/features/weight/tracker';
import type { Registry } from '@/tracker/registry';
import { createLazyComponent } from '@/ui/lazy-module';

export const registry: Registry = {
  trackers: [
    doseTracker,
    temperatureTracker,
    waterTracker,
    symptomTracker,
    sleepTracker,
    calorieTracker,
    weightTracker,
    gymTracker,
    cycleTracker,
  ],
  homeNotices: [createLazyComponent(() => import('@/features/backup/backup-prompt'), 'BackupPrompt')],
};
