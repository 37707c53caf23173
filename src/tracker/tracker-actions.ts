import type { Action } from '@/ui/button';
import { navigateForProfile } from '@/ui/navigation';

import type { TrackerDefinition } from './tracker-definition';

/** Returns the action that opens a tracker's form for one profile. */
export function createAddAction(
  { id, addLabel }: Pick<TrackerDefinition, 'id' | 'addLabel'>,
  profileId: string,
  parameters?: Record<string, string>,
): Action {
  return { label: addLabel, onPress: () => navigateForProfile(`/${id}/new`, profileId, parameters) };
}
