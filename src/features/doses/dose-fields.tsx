import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { listMedicationStatuses } from '@/db/dose-queries';
import type { Medication } from '@/domain/medication';
import { isLastAllowedDose } from '@/domain/medication-status';
import { doseFormMessages } from '@/i18n/messages/dose-form';
import { doseMessages } from '@/i18n/messages/doses';
import { useDatabaseQuery } from '@/state/use-database-query';
import { createAddMedicationAction } from '@/tracker/illness/illness-actions';
import { MedicationState } from '@/tracker/illness/medication-status-section';
import { NoteField } from '@/tracker/note-field';
import { TimeField } from '@/tracker/time-field';
import { parseTimeInput } from '@/tracker/time-input';
import { Button } from '@/ui/button';
import { Card, CardSection } from '@/ui/card';
import { ChoiceGroup } from '@/ui/chip';
import { Field } from '@/ui/form/field';
import { NumberField, toNumberInput } from '@/ui/form/number-field';
import { useFormValues } from '@/ui/form/use-form-field';
import { Notice } from '@/ui/notice';
import { Caption, Text } from '@/ui/text';

import {
  findSelectedMedication,
  getDoseUnit,
  listSelectableMedications,
  type DoseFormContext,
  type DoseValues,
} from './dose-values';
import { DoseWarningDialog } from './dose-warning-dialog';

export function DoseFields({ context }: { context: DoseFormContext }): ReactElement | null {
  const { profile, profileId, entry, entryId, now, timeZone, formatter } = context;
  const { values, updateValues } = useFormValues<DoseValues>();
  const medications = listSelectableMedications(context);
  const medication = findSelectedMedication(values.medicationId, context);
  const givenAt = parseTimeInput(values.givenAt, context).value ?? now;
  const query = useDatabaseQuery(
    (db) => listMedicationStatuses(db, { profileId, now, timeZone }, { id: entryId, givenAt }),
    [profileId, now, timeZone, entryId, givenAt],
  );
  const status = query.data?.find((candidate) => candidate.medication.id === medication?.id);

  function selectMedication(medicationId: string | undefined): void {
    const { doseAmount, doseUnit } = findSelectedMedication(medicationId, context) as Medication;
    // A dose that is being moved or corrected keeps the amount that was given, if the unit is the same.
    const keepsAmount = medicationId === medication?.id || entry?.unit === doseUnit;
    updateValues(
      keepsAmount ? { medicationId } : { medicationId, amount: toNumberInput(doseAmount, formatter) },
    );
  }

  if (query.status === 'loading') return null;
  return (
    <>
      {profile.allergies !== null && (
        <Notice tone="danger" message={doseFormMessages.allergies(profile.allergies)} />
      )}
      <Field name="medicationId" label={doseFormMessages.medication}>
        {medications.length > 0 ? (
          <ChoiceGroup
            label={doseFormMessages.medication}
            choices={medications.map(({ id, name }) => ({ value: id, label: name }))}
            value={medication?.id}
            onChange={selectMedication}
          />
        ) : (
          <>
            <Text>{doseFormMessages.noMedications(profile.name)}</Text>
            <Button icon={Plus} {...createAddMedicationAction(profileId)} />
          </>
        )}
      </Field>
      {status?.dailyUsage && isLastAllowedDose(status) && (
        <Notice isAlert tone="waiting" message={doseFormMessages.lastAllowedDose(status.dailyUsage.limit)} />
      )}
      {medication && (
        <NumberField
          name="amount"
          label={doseFormMessages.amount}
          suffix={getDoseUnit(medication, context)}
          isLarge
        />
      )}
      <TimeField name="givenAt" />
      {!entry && status?.checkedAt === now && (
        <Card>
          <CardSection>
            <MedicationState context={context} status={status} />
            <Caption>{doseMessages.basis}</Caption>
          </CardSection>
        </Card>
      )}
      <NoteField />
      {values.warning && medication && (
        <DoseWarningDialog context={context} medication={medication} warning={values.warning} />
      )}
    </>
  );
}
