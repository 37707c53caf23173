import { inArray } from 'drizzle-orm';
import { useMemo, useState, type ReactElement } from 'react';

import { doseEntries } from '@/db/schema';
import { MEDICATION_KINDS } from '@/domain/medication';
import { doseFormMessages } from '@/i18n/messages/dose-form';
import { doseMessages } from '@/i18n/messages/doses';
import type { TrackerProps } from '@/tracker/tracker-definition';
import { TrackerScreen } from '@/tracker/tracker-screen';
import { ChoiceGroup, toChoices } from '@/ui/chip';
import { Column } from '@/ui/layout';

const NO_FILTER = 'all';
const TYPE_CHOICES = [
  { value: NO_FILTER, label: doseFormMessages.allTypes },
  ...toChoices(MEDICATION_KINDS, doseMessages.kinds),
];

export function DoseHistoryScreen({ tracker, context }: TrackerProps): ReactElement {
  // `NO_FILTER`, a medication kind or a medication id.
  const [filter, setFilter] = useState(NO_FILTER);
  const medications = useMemo(
    () => context.medications.filter(({ profileId }) => profileId === context.profileId),
    [context.medications, context.profileId],
  );
  const condition = useMemo(() => {
    const medicationIds = medications
      .filter(({ id, kind }) => id === filter || kind === filter)
      .map(({ id }) => id);
    return filter === NO_FILTER ? undefined : inArray(doseEntries.medicationId, medicationIds);
  }, [medications, filter]);

  return (
    <TrackerScreen
      tracker={tracker}
      context={context}
      title={doseMessages.history}
      condition={condition}
      query={{ status: 'ready', data: medications }}
      isHeaderAlwaysShown={medications.length > 0}
      emptyMessage={condition ? doseFormMessages.emptyFilter : doseFormMessages.empty}
    >
      {() => (
        <Column gap="sm">
          <ChoiceGroup
            label={doseFormMessages.filterByType}
            choices={TYPE_CHOICES}
            value={filter}
            isStretched
            onChange={setFilter}
          />
          <ChoiceGroup
            label={doseFormMessages.filterByMedication}
            choices={medications.map(({ id, name }) => ({ value: id, label: name }))}
            value={filter}
            onChange={setFilter}
          />
        </Column>
      )}
    </TrackerScreen>
  );
}
