import { createSampleBackup } from '../dev/sample-backup';
import { generateHousehold, SAMPLE_LOCALE } from '../dev/sample-household';

const NOW = Date.parse('2025-03-10T16:20+01:00');

/** Installs the sample family through the restore screen. `editRows` can change it first. Returns the backup. */
export async function restoreSampleHousehold(app, { entryCount = 500, editRows } = {}) {
  const household = generateHousehold({ seed: 1, entryCount, now: NOW, locale: SAMPLE_LOCALE });
  editRows?.(household.rows);
  const backup = createSampleBackup(household, NOW);
  await app.setTime(NOW);
  await app.page.goto('/');
  await app.tapControl('I agree');
  await app.tapControl('Restore from a backup');
  await app.chooseFile(backup);
  await app.tapControl(/^Restore$/);
  await app.tapControl('Close');
  return backup;
}
