import { router } from 'expo-router';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Droplet from 'lucide-react-native/icons/droplet';
import FileInput from 'lucide-react-native/icons/file-input';
import FileLock from 'lucide-react-native/icons/file-lock';
import FileOutput from 'lucide-react-native/icons/file-output';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Thermometer from 'lucide-react-native/icons/thermometer';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { THEME_PREFERENCES } from '@/domain/settings';
import { TEMPERATURE_UNITS } from '@/domain/temperature';
import { fromMilliliters, WATER_UNITS } from '@/domain/water';
import { WEIGHT_UNITS } from '@/domain/weight';
import { toLocalDate } from '@/domain/zoned-time';
import { settingsMessages as messages } from '@/i18n/messages/settings';
import { unitMessages } from '@/i18n/messages/units';
import { useAppSnapshot, useAppStore } from '@/state/app-context';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { ChoiceGroup, toChoices } from '@/ui/chip';
import { useFeedback } from '@/ui/feedback';
import { Column } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { Caption, Text } from '@/ui/text';

const CHOICE_SETTINGS = [
  { name: 'tempUnit', choices: toChoices(TEMPERATURE_UNITS, unitMessages.temperature) },
  { name: 'weightUnit', choices: toChoices(WEIGHT_UNITS, unitMessages.weight) },
  { name: 'waterUnit', choices: toChoices(WATER_UNITS, unitMessages.water) },
  { name: 'theme', choices: toChoices(THEME_PREFERENCES, messages.themes) },
] as const;

export function SettingsScreen(): ReactElement {
  const store = useAppStore();
  const { settings, formatter, timeZone } = useAppSnapshot();
  const { runWrite } = useFeedback();
  const { lastBackupAt } = settings;
  const backupDetail =
    lastBackupAt === null
      ? messages.noBackup
      : messages.lastBackup(formatter.formatFullDate(toLocalDate(lastBackupAt, timeZone)));

  return (
    <Screen title={messages.title}>
      <Section title={messages.units}>
        {CHOICE_SETTINGS.map(({ name, choices }) => (
          <Column key={name} gap="sm">
            <Text variant="label">{messages[name]}</Text>
            <ChoiceGroup<string>
              label={messages[name]}
              choices={choices}
              value={settings[name]}
              isStretched
              onChange={(value) => runWrite(() => store.savePreferences({ [name]: value }))}
            />
          </Column>
        ))}
      </Section>
      <Section title={messages.targets}>
        <Card>
          <ListRow
            icon={Thermometer}
            label={messages.feverThreshold}
            detail={formatter.formatTemperature(settings.feverThresholdC)}
            onPress={() => router.navigate('/settings/fever-threshold')}
          />
          <ListRow
            isRuled
            icon={Droplet}
            label={messages.waterGoal}
            detail={formatter.formatWater(fromMilliliters(settings.waterGoalMl, settings.waterUnit))}
            onPress={() => router.navigate('/settings/water-goal')}
          />
        </Card>
      </Section>
      <Section title={messages.data}>
        <Caption>{messages.dataHint}</Caption>
        <Card>
          <ListRow
            icon={FileLock}
            label={messages.backup}
            detail={backupDetail}
            onPress={() => router.navigate('/backup')}
          />
          <ListRow
            isRuled
            icon={ArchiveRestore}
            label={messages.restore}
            detail={messages.restoreDetail}
            onPress={() => router.navigate('/restore')}
          />
          <ListRow
            isRuled
            icon={FileOutput}
            label={messages.exportCsv}
            detail={messages.exportCsvDetail}
            onPress={() => router.navigate('/export')}
          />
          <ListRow
            isRuled
            icon={FileInput}
            label={messages.importCsv}
            detail={messages.importCsvDetail}
            onPress={() => router.navigate('/import')}
          />
        </Card>
        <Button
          variant="danger"
          icon={Trash}
          label={messages.deleteAll}
          onPress={() => router.navigate('/settings/delete')}
        />
      </Section>
      <Section title={messages.about}>
        <Card>
          <ListRow icon={ScrollText} label={messages.terms} onPress={() => router.navigate('/terms')} />
        </Card>
      </Section>
    </Screen>
  );
}
