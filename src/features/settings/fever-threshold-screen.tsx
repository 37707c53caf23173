import type { ReactElement } from 'react';

import { fromCelsius, TEMPERATURE_RANGES, toCelsius } from '@/domain/temperature';
import { settingsMessages } from '@/i18n/messages/settings';
import { unitMessages } from '@/i18n/messages/units';
import { useAppSnapshot, useAppStore } from '@/state/app-context';
import { acceptValue, combineFields } from '@/ui/form/field-result';
import { FormScreen } from '@/ui/form/form-screen';
import { NumberField, parseNumberInput, toNumberInput } from '@/ui/form/number-field';

export function FeverThresholdScreen(): ReactElement {
  const store = useAppStore();
  const { settings, formatter } = useAppSnapshot();
  const { tempUnit, feverThresholdC } = settings;
  return (
    <FormScreen
      title={settingsMessages.feverThreshold}
      initialValues={{ threshold: toNumberInput(fromCelsius(feverThresholdC, tempUnit), formatter, 1) }}
      parseValues={(values) =>
        combineFields(
          { threshold: parseNumberInput(values.threshold, TEMPERATURE_RANGES[tempUnit], formatter) },
          acceptValue,
        )
      }
      onSubmit={({ threshold }) => store.savePreferences({ feverThresholdC: toCelsius(threshold, tempUnit) })}
    >
      <NumberField
        name="threshold"
        label={settingsMessages.feverThreshold}
        hint={settingsMessages.feverThresholdHint}
        suffix={unitMessages.temperature[tempUnit]}
        isLarge
        autoFocus
      />
    </FormScreen>
  );
}
