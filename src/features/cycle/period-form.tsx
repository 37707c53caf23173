import { canExtendPeriod, FLOWS, getLastDate, type CycleEntry, type Flow } from '@/domain/cycle';
import { cycleMessages } from '@/i18n/messages/cycle';
import { DateField } from '@/tracker/date-field';
import { createEntryForm } from '@/tracker/entry-form';
import { parseDateInput, parseOptionalDateInput } from '@/tracker/time-input';
import { toChoices } from '@/ui/chip';
import { ChoiceField } from '@/ui/form/choice-field';
import { acceptValue, combineFields, rejectField } from '@/ui/form/field-result';

import { findPrecedingPeriod } from './cycle-queries';
import { describePeriod } from './describe-cycle';

interface PeriodValues {
  startDate: string;
  endDate: string;
  flow: Flow | null;
  /** The user's answer to whether a new period continues the preceding one. */
  extendsPrevious?: boolean;
}

export const PeriodForm = createEntryForm<CycleEntry, PeriodValues>({
  editTitle: cycleMessages.edit,
  createValues: ({ entry, today }) => ({
    startDate: entry?.startDate ?? today,
    endDate: entry?.endDate ?? '',
    flow: entry?.flow ?? null,
  }),
  parseValues: (values, { today }) =>
    combineFields(
      {
        startDate: parseDateInput(values.startDate, today),
        endDate: parseOptionalDateInput(values.endDate, today),
      },
      (period) =>
        getLastDate(period) < period.startDate
          ? rejectField('endDate', cycleMessages.endBeforeStart)
          : acceptValue({ ...period, flow: values.flow }),
    ),
  async reviewDraft(db, draft, { extendsPrevious }, context) {
    const previous = await findPrecedingPeriod(db, draft);
    if (!previous) return { draft };
    const previousDates = describePeriod(previous, context).value;
    if (getLastDate(previous) >= draft.startDate)
      return rejectField('startDate', cycleMessages.overlap(previousDates));
    if (context.entry || extendsPrevious === false || !canExtendPeriod(previous, draft.startDate))
      return { draft };
    if (extendsPrevious)
      return { draft: { ...previous, endDate: getLastDate(draft), flow: draft.flow ?? previous.flow } };
    return rejectField('startDate', cycleMessages.closeToPrevious(previousDates), [
      { label: cycleMessages.extendPrevious, otherValues: { extendsPrevious: true }, submitsForm: true },
      { label: cycleMessages.keepSeparate, otherValues: { extendsPrevious: false }, submitsForm: true },
    ]);
  },
  Fields: () => (
    <>
      <DateField name="startDate" label={cycleMessages.startDate} />
      <DateField name="endDate" label={cycleMessages.endDate} isOptional />
      <ChoiceField
        name="flow"
        label={cycleMessages.flow}
        choices={toChoices(FLOWS, cycleMessages.flows)}
        isOptional
        isStretched
      />
    </>
  ),
});
