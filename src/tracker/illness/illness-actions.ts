import { doseMessages } from '@/i18n/messages/doses';
import { illnessMessages } from '@/i18n/messages/illness';
import { symptomMessages } from '@/i18n/messages/symptoms';
import { temperatureMessages } from '@/i18n/messages/temperature';
import type { Action } from '@/ui/button';
import { navigateForProfile } from '@/ui/navigation';

import { createAddAction } from '../tracker-actions';

export function createLogTemperatureAction(profileId: string): Action {
  return createAddAction({ id: 'temperature', addLabel: temperatureMessages.add }, profileId);
}

export function createLogDoseAction(profileId: string, medicationId?: string): Action {
  return createAddAction(
    { id: 'doses', addLabel: doseMessages.add },
    profileId,
    medicationId ? { medication: medicationId } : undefined,
  );
}

export function createLogSymptomsAction(profileId: string): Action {
  return createAddAction({ id: 'symptoms', addLabel: symptomMessages.add }, profileId);
}

export function createAddMedicationAction(profileId: string): Action {
  return createAddAction({ id: 'medications', addLabel: doseMessages.addMedication }, profileId);
}

/** Opens the report of the episode with `episodeId`, or else of the latest episode. */
export function createReportAction(profileId: string, episodeId?: string): Action {
  return {
    label: illnessMessages.report,
    onPress: () => navigateForProfile('/report', profileId, episodeId ? { episode: episodeId } : undefined),
  };
}
