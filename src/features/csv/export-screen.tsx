import Download from 'lucide-react-native/icons/download';
import { useState, type ReactElement } from 'react';

import { countProfileEntries, listProfileEntries } from '@/db/profile-entries';
import { createSubJob, type Job } from '@/domain/job';
import { csvMessages as messages } from '@/i18n/messages/csv';
import { settingsMessages } from '@/i18n/messages/settings';
import { encodeCsv } from '@/serialization/csv/export-csv';
import { useAppStore } from '@/state/app-context';
import { useDatabaseQuery } from '@/state/use-database-query';
import { bindProfileContext } from '@/tracker/profile-context';
import { QueryResult } from '@/tracker/query-result';
import { useRegistry } from '@/tracker/registry';
import type { TrackerDefinition } from '@/tracker/tracker-definition';
import { Card } from '@/ui/card';
import { useFeedback } from '@/ui/feedback';
import { Icon } from '@/ui/icon';
import { ListRow } from '@/ui/list-row';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { useJobRunner } from '@/ui/use-job-runner';

import { createCsvContext } from './csv-context';
import { ProfileChooser } from './profile-chooser';
import { useCountFormatter } from './use-count-formatter';

export const ExportScreen = bindProfileContext(function Export({ context }): ReactElement {
  const { database, dependencies } = useAppStore();
  const { trackers } = useRegistry();
  const { showToast } = useFeedback();
  const { runJob, progressDialog } = useJobRunner();
  const toCount = useCountFormatter();
  const [profileId, setProfileId] = useState(context.profileId);
  const profile = context.profiles.find(({ id }) => id === profileId) ?? context.profile;
  const countQuery = useDatabaseQuery(
    (db) => Promise.all(trackers.map(({ repository }) => countProfileEntries(db, repository, profile.id))),
    [trackers, profile.id],
  );

  async function exportTracker(tracker: TrackerDefinition, job: Job): Promise<void> {
    const { csvFormat } = await tracker.loadCsvFormat();
    const entries = await database.runQuery((db) =>
      listProfileEntries(db, tracker.repository, profile.id, createSubJob(job, 0, 0.7)),
    );
    const csvContext = { ...createCsvContext(context, profile.id), personName: profile.name };
    const chunks = await encodeCsv(csvFormat, entries, csvContext, createSubJob(job, 0.7, 1));
    const nameWords = profile.name.match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
    const name = `${[tracker.id, ...nameWords, context.today].join('-')}.csv`;
    await dependencies.fileExporter.exportFile({ name, mimeType: 'text/csv', chunks });
  }

  function startExport(tracker: TrackerDefinition): void {
    runJob(messages.exporting, (job) => exportTracker(tracker, job)).catch((error: unknown) => {
      // A file system error can quote the file name, which contains the profile's name.
      console.error('CSV export failed', (error as Error).name);
      showToast({ message: messages.exportFailed, isError: true });
    });
  }

  return (
    <Screen title={settingsMessages.exportCsv} owner={profile}>
      <Text>{messages.exportHint}</Text>
      <ProfileChooser profileId={profile.id} onChange={setProfileId} />
      <QueryResult query={countQuery}>
        {(counts) => (
          <Card>
            {trackers.map((tracker, index) => (
              <ListRow
                key={tracker.id}
                label={tracker.title}
                detail={counts[index] ? messages.entryCount(toCount(counts[index])) : messages.noEntries}
                leading={<Icon glyph={tracker.icon} color={tracker.accent} />}
                trailingIcon={Download}
                isRuled={index > 0}
                onPress={() => startExport(tracker)}
              />
            ))}
          </Card>
        )}
      </QueryResult>
      {progressDialog}
    </Screen>
  );
});
