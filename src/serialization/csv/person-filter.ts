import type { Job } from '@/domain/job';
import { normalizeText } from '@/domain/text';
import { csvQuestions, csvRowMessages } from '@/i18n/messages/csv-rows';

import { processInBatches } from './batches';
import { PERSON_COLUMN, PERSON_ID_COLUMN } from './common-columns';
import type { CsvRow } from './csv-rows';
import { memoizeFunction } from '@/domain/memoize';
import type { RowReader } from './row-reader';
import { unescapeSpreadsheetText } from './spreadsheet-text';

const EVERYONE = '*';

/** Restricts a file that is about several people to the one whom the user chooses. */
export class PersonFilter {
  private readonly toKey = memoizeFunction(normalizeText);
  private readonly peopleByKey = new Map<string, { id: string; name: string }>();

  constructor(private readonly row: RowReader) {}

  /** The name in a file that is about one person. */
  get onlyName(): string | undefined {
    const [person] = this.peopleByKey.values();
    return (this.peopleByKey.size === 1 && person?.name) || undefined;
  }

  async collectPeople(rows: readonly CsvRow[], job: Job): Promise<void> {
    if (!this.row.hasColumn(PERSON_COLUMN) && !this.row.hasColumn(PERSON_ID_COLUMN)) return;
    await processInBatches(rows, job, (batch) => {
      for (const csvRow of batch) {
        this.row.moveToRow(csvRow);
        const person = this.readPerson();
        const key = this.toKey(person.id || person.name);
        if (!this.peopleByKey.has(key)) this.peopleByKey.set(key, person);
      }
    });
  }

  /** Interrupts the current row unless it is about the chosen person. */
  requireChosenPerson(): void {
    if (this.peopleByKey.size < 2 && this.row.questionLog.answers.person === undefined) return;
    const answer = this.row.requireAnswer('person', () => ({
      prompt: csvQuestions.person,
      choices: [
        ...Array.from(this.peopleByKey.values(), ({ id, name }) => ({
          value: id || name,
          label: csvQuestions.personLabel(name, id),
        })),
        { value: EVERYONE, label: csvQuestions.everyone },
      ],
    }));
    const { id, name } = this.readPerson();
    if (answer !== EVERYONE && this.toKey(id || name) !== this.toKey(answer))
      this.row.skipRow(id || name ? csvRowMessages.otherPerson : csvRowMessages.noPerson);
  }

  private readPerson(): { id: string; name: string } {
    return {
      id: this.row.getCell(PERSON_ID_COLUMN),
      name: unescapeSpreadsheetText(this.row.getCell(PERSON_COLUMN)),
    };
  }
}
