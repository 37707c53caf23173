import Check from 'lucide-react-native/icons/check';
import { useState, type ReactElement } from 'react';

import { csvMessages as messages } from '@/i18n/messages/csv';
import { shortenText } from '@/i18n/messages/csv-rows';
import {
  assignColumn,
  listColumns,
  listUnusedHeaders,
  type ColumnMapping,
} from '@/serialization/csv/column-matching';
import type { CsvColumn } from '@/serialization/csv/csv-column';
import type { CsvTable } from '@/serialization/csv/csv-table';
import type { ImportPreview } from '@/serialization/csv/import-csv';
import { BottomSheet } from '@/ui/bottom-sheet';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Icon, TONE_ICONS } from '@/ui/icon';
import { ListRow } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { Section } from '@/ui/section';

const EXAMPLE_ROW_COUNT = 100;

interface ColumnSheetProps {
  column: CsvColumn;
  table: CsvTable;
  selectedIndex: number | undefined;
  onSelect(index: number | undefined): void;
  onDismiss(): void;
}

function ColumnSheet({ column, table, selectedIndex, onSelect, onDismiss }: ColumnSheetProps): ReactElement {
  const exampleRows = table.rows.slice(0, EXAMPLE_ROW_COUNT);
  const options = table.headers.flatMap((header, index) => {
    const example = exampleRows.map(({ cells }) => cells[index]?.trim()).find(Boolean);
    return header === ''
      ? []
      : { index, label: shortenText(header), detail: example && messages.example(shortenText(example)) };
  });
  return (
    <BottomSheet title={messages.columnFor(column.label)} onDismiss={onDismiss}>
      {[...options, { index: undefined, label: messages.noColumn }].map(({ index, ...option }) => (
        <ListRow
          key={String(index)}
          {...option}
          trailingIcon={index === selectedIndex ? Check : null}
          onPress={() => onSelect(index)}
          isRuled
        />
      ))}
    </BottomSheet>
  );
}

/** Shows which column each field is read from, and lets the user correct it. */
export function ColumnEditor({
  preview: { request, result },
  onChange,
}: {
  preview: ImportPreview;
  onChange(mapping: ColumnMapping): void;
}): ReactElement {
  const { table, format, mapping } = request;
  const [isExpanded, setExpanded] = useState(false);
  const [editedColumn, setEditedColumn] = useState<CsvColumn>();
  const columns = listColumns(format);
  const visibleColumns = columns.filter(
    (column) => isExpanded || mapping.has(column) || result.missingColumns.includes(column),
  );
  const unusedHeaders = listUnusedHeaders(table.headers, mapping).map((header) => shortenText(header));

  function renderColumn(column: CsvColumn, position: number): ReactElement {
    const header = table.headers[mapping.get(column) ?? -1];
    const isMissing = result.missingColumns.includes(column);
    const unmappedDetail = isMissing ? messages.requiredColumn : messages.noColumn;
    return (
      <ListRow
        key={column.label}
        label={column.label}
        detail={header === undefined ? unmappedDetail : messages.fromColumn(shortenText(header))}
        leading={isMissing && <Icon glyph={TONE_ICONS.waiting} color="waiting" />}
        isRuled={position > 0}
        onPress={() => setEditedColumn(column)}
      />
    );
  }

  return (
    <Section title={messages.columns}>
      {unusedHeaders.length > 0 && <Notice message={messages.unusedColumns(unusedHeaders)} />}
      <Card>{visibleColumns.map(renderColumn)}</Card>
      {visibleColumns.length < columns.length && (
        <Button label={messages.showAllFields} onPress={() => setExpanded(true)} />
      )}
      {editedColumn && (
        <ColumnSheet
          column={editedColumn}
          table={table}
          selectedIndex={mapping.get(editedColumn)}
          onDismiss={() => setEditedColumn(undefined)}
          onSelect={(index) => {
            setEditedColumn(undefined);
            onChange(assignColumn(mapping, editedColumn, index));
          }}
        />
      )}
    </Section>
  );
}
