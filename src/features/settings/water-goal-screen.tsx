import type { ReactElement } from 'react';

import { WATER_GOAL_RULES } from '@/domain/water';
import { settingsMessages } from '@/i18n/messages/settings';
import { unitMessages } from '@/i18n/messages/units';
import { useAppSnapshot, useAppStore } from '@/state/app-context';
import { parseWaterInput, toWaterInput } from '@/tracker/water-input';
import { acceptValue, combineFields } from '@/ui/form/field-result';
import { FormScreen } from '@/ui/form/form-screen';
import { NumberField } from '@/ui/form/number-field';

export function WaterGoalScreen(): ReactElement {
  const store = useAppStore();
  const snapshot = useAppSnapshot();
  const { settings } = snapshot;
  return (
    <FormScreen
      title={settingsMessages.waterGoal}
      initialValues={{ waterGoalMl: toWaterInput(settings.waterGoalMl, snapshot) }}
      parseValues={(values) =>
        combineFields(
          { waterGoalMl: parseWaterInput(values.waterGoalMl, WATER_GOAL_RULES, snapshot) },
          acceptValue,
        )
      }
      onSubmit={(changes) => store.savePreferences(changes)}
    >
      <NumberField
        name="waterGoalMl"
        label={settingsMessages.waterGoal}
        hint={settingsMessages.waterGoalHint}
        suffix={unitMessages.water[settings.waterUnit]}
        isLarge
        autoFocus
      />
    </FormScreen>
  );
}
