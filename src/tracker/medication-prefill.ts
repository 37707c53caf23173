import { navigateForProfile } from '@/ui/navigation';

/** Held in memory, because a route must not contain health data. */
let prefill: { id: string; name: string } | undefined;

/** Opens the editor for a new medication that starts with `name` and is saved with `id`. */
export function navigateToNewMedication(profileId: string, id: string, name: string): void {
  prefill = { id, name };
  navigateForProfile('/medications/new', profileId, { prefill: id });
}

export function findMedicationPrefill(id: string | undefined): typeof prefill {
  return prefill?.id === id ? prefill : undefined;
}
