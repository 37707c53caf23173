import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { listMedicationStatuses } from '@/db/dose-queries';
import { medicationRepository } from '@/db/repositories';
import { MEDICATION_KINDS, type Medication } from '@/domain/medication';
import { loosensCountdown } from '@/domain/medication-status';
import type { Draft } from '@/domain/record';
import type { Formatter } from '@/i18n/formatter';
import { doseMessages } from '@/i18n/messages/doses';
import { medicationMessages as messages } from '@/i18n/messages/medications';
import { useAppStore } from '@/state/app-context';
import { findMedicationPrefill } from '@/tracker/medication-prefill';
import { bindProfileContext, createProfileContext } from '@/tracker/profile-context';
import { toChoices } from '@/ui/chip';
import { useFeedback } from '@/ui/feedback';
import { ChoiceField } from '@/ui/form/choice-field';
import { FormScreen, type Rejection } from '@/ui/form/form-screen';
import { NumberField } from '@/ui/form/number-field';
import { TextField } from '@/ui/form/text-field';
import { useFormValues } from '@/ui/form/use-form-field';
import { Grid } from '@/ui/layout';
import { NotFoundScreen } from '@/ui/not-found-screen';
import { Notice } from '@/ui/notice';

import {
  DOSING_MODES,
  parseMedicationValues,
  toMedicationValues,
  type MedicationValues,
} from './medication-values';
import { ScheduleFields } from './schedule-fields';

function MedicationFields({ formatter, isNew }: { formatter: Formatter; isNew: boolean }): ReactElement {
  const isScheduled = useFormValues<MedicationValues>().values.mode === 'scheduled';
  return (
    <>
      <Notice message={doseMessages.labelReminder} />
      <TextField name="name" label={messages.name} autoFocus={isNew} />
      <ChoiceField
        name="kind"
        label={messages.type}
        choices={toChoices(MEDICATION_KINDS, doseMessages.kinds)}
        isStretched
      />
      <Grid basis={130}>
        <NumberField name="doseAmount" label={messages.doseAmount} />
        <TextField name="doseUnit" label={messages.doseUnit} autoCapitalize="none" />
      </Grid>
      <ChoiceField
        name="mode"
        label={messages.mode}
        choices={toChoices(DOSING_MODES, messages.modes)}
        isStretched
      />
      {isScheduled && <ScheduleFields formatter={formatter} />}
      <NumberField
        name="minIntervalHours"
        label={messages.interval}
        suffix={messages.hours}
        isOptional={isScheduled}
      />
      <NumberField name="maxDosesPer24h" label={messages.limit} isOptional isInteger />
      <TextField
        name="ingredients"
        label={messages.ingredients}
        hint={messages.ingredientsHint}
        autoCapitalize="none"
        isOptional
      />
    </>
  );
}

export const MedicationFormScreen = bindProfileContext(function MedicationForm({ context }): ReactElement {
  const store = useAppStore();
  const { requestConfirmation } = useFeedback();
  const parameters = useLocalSearchParams<{ id?: string; prefill?: string }>();
  const prefill = findMedicationPrefill(parameters.prefill);
  const [id] = useState(() => parameters.id ?? prefill?.id ?? store.dependencies.generateId());
  const { formatter } = context;
  const stored = context.medications.find((medication) => medication.id === parameters.id);
  const profile = context.profiles.find((candidate) => candidate.id === stored?.profileId) ?? context.profile;
  if (parameters.id !== undefined && !stored) return <NotFoundScreen />;

  async function saveMedication(draft: Draft<Medication>): Promise<Rejection<MedicationValues> | undefined> {
    const saveContext = createProfileContext(store.getFreshSnapshot(), profile);
    const statuses = await store.database.runQuery((db) => listMedicationStatuses(db, saveContext));
    const confirmation = {
      title: messages.loosenTitle,
      message: messages.loosenMessage,
      confirmLabel: messages.loosenConfirm,
    };
    if (stored && loosensCountdown(stored, draft, statuses) && !(await requestConfirmation(confirmation)))
      return {};
    await store.database.commitTransaction((transaction) =>
      medicationRepository.saveRecord(transaction, draft),
    );
    return undefined;
  }

  return (
    <FormScreen
      title={stored ? messages.editTitle : doseMessages.addMedication}
      owner={profile}
      initialValues={{ ...toMedicationValues(stored, formatter), ...(prefill && { name: prefill.name }) }}
      parseValues={(values) => parseMedicationValues(values, formatter)}
      onSubmit={(fields) =>
        saveMedication({ ...fields, id, profileId: profile.id, archived: stored?.archived ?? false })
      }
    >
      <MedicationFields formatter={formatter} isNew={!stored} />
    </FormScreen>
  );
});
