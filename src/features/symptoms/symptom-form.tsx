import { symptomRepository } from '@/db/repositories';
import { TEXT_LIMITS } from '@/domain/record';
import { MAX_CUSTOM_SYMPTOMS, SYMPTOM_CODES, type SymptomEntry } from '@/domain/symptom';
import { deduplicateByText } from '@/domain/text';
import { listSymptomNames, parseSymptomNames } from '@/i18n/describe-symptoms';
import { symptomMessages } from '@/i18n/messages/symptoms';
import { createEntryForm } from '@/tracker/entry-form';
import { NoteField, parseNote } from '@/tracker/note-field';
import { createRecentEntriesQuery } from '@/tracker/recent-entries';
import { TimeField } from '@/tracker/time-field';
import { parseTimeInput, toTimeInput, type TimeInput } from '@/tracker/time-input';
import { MultipleChoiceField } from '@/ui/form/choice-field';
import { acceptValue, combineFields, rejectField } from '@/ui/form/field-result';
import { parseList, TextField } from '@/ui/form/text-field';

interface SymptomValues {
  names: string[];
  otherNames: string;
  observedAt: TimeInput;
  note: string;
}

export const SymptomForm = createEntryForm<SymptomEntry, SymptomValues, SymptomEntry[]>({
  editTitle: symptomMessages.edit,
  loadData: createRecentEntriesQuery(symptomRepository, (entry) => entry.customLabels.join()),
  createValues: ({ entry }) => ({
    names: entry ? listSymptomNames(entry) : [],
    otherNames: '',
    observedAt: toTimeInput(entry?.observedAt),
    note: entry?.note ?? '',
  }),
  parseValues: (values, context) =>
    combineFields(
      {
        otherNames: parseList(
          values.otherNames,
          MAX_CUSTOM_SYMPTOMS - parseSymptomNames(values.names).customLabels.length,
          TEXT_LIMITS.label,
        ),
        observedAt: parseTimeInput(values.observedAt, context),
        note: parseNote(values.note),
      },
      ({ otherNames, ...fields }) => {
        const names = [...values.names, ...otherNames];
        return names.length === 0
          ? rejectField('names', symptomMessages.required)
          : acceptValue({ ...fields, ...parseSymptomNames(names) });
      },
    ),
  Fields({ context: { entry, data: recentEntries } }) {
    const customLabels = [entry, ...recentEntries].flatMap((recentEntry) => recentEntry?.customLabels ?? []);
    const names = deduplicateByText(
      listSymptomNames({ codes: [...SYMPTOM_CODES], customLabels }),
      (name) => name,
    );
    return (
      <>
        <MultipleChoiceField
          name="names"
          label={symptomMessages.title}
          choices={names.map((name) => ({ value: name, label: name }))}
        />
        <TextField
          name="otherNames"
          label={symptomMessages.other}
          hint={symptomMessages.otherHint}
          isOptional
        />
        <TimeField name="observedAt" />
        <NoteField />
      </>
    );
  },
});
