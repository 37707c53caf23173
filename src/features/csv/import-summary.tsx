import type { ReactElement } from 'react';

import { joinDetails } from '@/i18n/date-formatter';
import { csvMessages as messages } from '@/i18n/messages/csv';
import { csvFileMessages } from '@/i18n/messages/csv-rows';
import { listUnusedHeaders } from '@/serialization/csv/column-matching';
import type { ImportPreview } from '@/serialization/csv/import-csv';
import { Headline } from '@/ui/headline';

import { useCountFormatter } from './use-count-formatter';

/** States what the import still needs from the user or, once it needs nothing, what it would do. */
export function ImportSummary({ preview }: { preview?: ImportPreview }): ReactElement {
  const toCount = useCountFormatter();
  if (!preview) return <Headline value={messages.chooseTracker} />;
  const { missingColumns, questions, entries, duplicates, skipped, rejected } = preview.plan;
  if (missingColumns.length > 0) {
    const detail = csvFileMessages.missingColumns(missingColumns.map(({ label }) => label));
    return <Headline value={messages.chooseColumns} detail={detail} />;
  }
  const openQuestionCount = questions.filter(({ answer }) => answer === undefined).length;
  if (openQuestionCount > 0) return <Headline value={messages.openQuestions(toCount(openQuestionCount))} />;

  const unusedHeaders = listUnusedHeaders(preview.request.table.headers, preview.request.mapping);
  return (
    <Headline
      value={messages.toAdd(toCount(entries.length))}
      badge={
        rejected.length > 0
          ? { label: messages.rejected(toCount(rejected.length)), tone: 'waiting' }
          : undefined
      }
      detail={joinDetails(
        duplicates.length > 0 && messages.duplicates(toCount(duplicates.length)),
        skipped.length > 0 && messages.skipped(toCount(skipped.length)),
        unusedHeaders.length > 0 && messages.unusedColumnCount(toCount(unusedHeaders.length)),
      )}
    />
  );
}
