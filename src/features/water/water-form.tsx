import { WATER_AMOUNT_RULES, type WaterEntry } from '@/domain/water';
import { toLocalDate } from '@/domain/zoned-time';
import { unitMessages } from '@/i18n/messages/units';
import { waterMessages } from '@/i18n/messages/water';
import { createEntryForm } from '@/tracker/entry-form';
import { TimeField } from '@/tracker/time-field';
import { parseTimeInput, toTimeInput, type TimeInput } from '@/tracker/time-input';
import { parseWaterInput, toWaterInput, type WaterInput } from '@/tracker/water-input';
import { acceptValue, combineFields } from '@/ui/form/field-result';
import { NumberField } from '@/ui/form/number-field';

export const WaterForm = createEntryForm<WaterEntry, { amountMl: WaterInput; loggedAt: TimeInput }>({
  editTitle: waterMessages.edit,
  createValues: (context) => ({
    amountMl: toWaterInput(context.entry?.amountMl, context),
    loggedAt: toTimeInput(context.entry?.loggedAt),
  }),
  parseValues(values, context) {
    const { entry, timeZone } = context;
    return combineFields(
      {
        amountMl: parseWaterInput(values.amountMl, WATER_AMOUNT_RULES, context),
        loggedAt: parseTimeInput(values.loggedAt, context),
      },
      (fields) =>
        acceptValue({
          ...fields,
          localDate:
            entry?.loggedAt === fields.loggedAt ? entry.localDate : toLocalDate(fields.loggedAt, timeZone),
        }),
    );
  },
  Fields: ({ context: { settings, entry } }) => (
    <>
      <NumberField
        name="amountMl"
        label={waterMessages.amount}
        suffix={unitMessages.water[settings.waterUnit]}
        isInteger={settings.waterUnit === 'ml'}
        isLarge
        autoFocus={!entry}
      />
      <TimeField name="loggedAt" />
    </>
  ),
});
