import type { DoseEntry } from '@/domain/dose';
import { DOSE_AMOUNT_RULE } from '@/domain/medication';
import { doseFormMessages } from '@/i18n/messages/dose-form';
import { doseMessages } from '@/i18n/messages/doses';
import { createEntryForm } from '@/tracker/entry-form';
import { createLogTemperatureAction } from '@/tracker/illness/illness-actions';
import { parseNote } from '@/tracker/note-field';
import { parseTimeInput, toTimeInput } from '@/tracker/time-input';
import { acceptValue, combineFields, rejectField } from '@/ui/form/field-result';
import { parseNumberInput, toNumberInput } from '@/ui/form/number-field';

import { DoseFields } from './dose-fields';
import {
  findSelectedMedication,
  getDoseUnit,
  listSelectableMedications,
  type DoseValues,
} from './dose-values';
import { reviewDose } from './review-dose';

export const DoseForm = createEntryForm<DoseEntry, DoseValues>({
  editTitle: doseFormMessages.edit,
  pinnedNote: doseMessages.labelReminder,

  createValues(context) {
    const { entry, parameters, formatter } = context;
    const medications = listSelectableMedications(context);
    // Among several medications none is preselected, so that a hurried save cannot log the wrong one.
    const medication =
      medications.length === 1
        ? medications[0]
        : findSelectedMedication(entry?.medicationId ?? parameters.medication, context);
    return {
      medicationId: medication?.id,
      amount: toNumberInput(entry?.amount ?? medication?.doseAmount, formatter),
      givenAt: toTimeInput(entry?.givenAt),
      note: entry?.note ?? '',
      warning: null,
      confirmedViolations: [],
    };
  },

  parseValues(values, context) {
    const medication = findSelectedMedication(values.medicationId, context);
    if (!medication)
      return rejectField('medicationId', doseFormMessages.chooseMedication(context.profile.name));
    return combineFields(
      {
        amount: parseNumberInput(values.amount, DOSE_AMOUNT_RULE, context.formatter),
        givenAt: parseTimeInput(values.givenAt, context),
        note: parseNote(values.note),
      },
      (fields) =>
        acceptValue({
          ...fields,
          medicationId: medication.id,
          unit: getDoseUnit(medication, context),
          overrideWarning: false,
          warningReason: null,
        }),
    );
  },

  async reviewDraft(db, draft, { confirmedViolations }, context) {
    const review = await reviewDose(db, context, draft, confirmedViolations);
    return 'draft' in review
      ? review
      : { values: { warning: { ...review, givenAt: draft.givenAt }, confirmedViolations: [] } };
  },

  getFollowUp({ medicationId, profileId }, { medications }) {
    const isVitamin = medications.some(({ id, kind }) => id === medicationId && kind === 'vitamin');
    return isVitamin ? undefined : createLogTemperatureAction(profileId);
  },

  Fields: DoseFields,
});
