import { router } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';

import { profileRepository } from '@/db/repositories';
import { PROFILE_COLORS, SEXES, type Profile, type ProfileColor, type Sex } from '@/domain/profile';
import { TEXT_LIMITS, type Draft } from '@/domain/record';
import { getWaterGoal, WATER_GOAL_RULES } from '@/domain/water';
import { profileMessages } from '@/i18n/messages/profiles';
import { settingsMessages } from '@/i18n/messages/settings';
import { unitMessages } from '@/i18n/messages/units';
import { useAppSnapshot, useAppStore } from '@/state/app-context';
import { DateField } from '@/tracker/date-field';
import { parseNote } from '@/tracker/note-field';
import { parseOptionalDateInput } from '@/tracker/time-input';
import { parseWaterInput, toWaterInput, type WaterInput } from '@/tracker/water-input';
import { toChoices } from '@/ui/chip';
import { ChoiceField } from '@/ui/form/choice-field';
import { acceptValue, combineFields, type FormResult } from '@/ui/form/field-result';
import { FormScreen } from '@/ui/form/form-screen';
import { NumberField } from '@/ui/form/number-field';
import { parseRequiredText, TextField } from '@/ui/form/text-field';
import { Text } from '@/ui/text';

interface ProfileValues {
  name: string;
  birthDate: string;
  sex: Sex | null;
  color: ProfileColor;
  allergies: string;
  waterGoalMl: WaterInput;
}

const COLOR_CHOICES = PROFILE_COLORS.map((color) => ({
  value: color,
  label: profileMessages.colors[color],
  accent: color,
}));

/** Edits `profile`, or creates a profile and makes it active. */
export function ProfileForm({ profile, children }: { profile?: Profile; children: ReactNode }): ReactElement {
  const store = useAppStore();
  const snapshot = useAppSnapshot();
  const { profiles, settings, formatter, today } = snapshot;
  const [id] = useState(() => profile?.id ?? store.dependencies.generateId());
  const [isFirstProfile] = useState(profiles.length === 0);
  const unusedColor = PROFILE_COLORS.find((color) => profiles.every((other) => other.color !== color));

  const initialValues: ProfileValues = {
    name: profile?.name ?? '',
    birthDate: profile?.birthDate ?? '',
    sex: profile?.sex ?? null,
    color: profile?.color ?? unusedColor ?? PROFILE_COLORS[0],
    allergies: profile?.allergies ?? '',
    waterGoalMl: toWaterInput(profile?.waterGoalMl, snapshot),
  };

  function parseValues({ sex, color, ...values }: ProfileValues): FormResult<Draft<Profile>> {
    return combineFields(
      {
        name: parseRequiredText(values.name, TEXT_LIMITS.profileName, profileMessages.requiredName),
        birthDate: parseOptionalDateInput(values.birthDate, today),
        allergies: parseNote(values.allergies),
        waterGoalMl:
          values.waterGoalMl.text.trim() === ''
            ? acceptValue(null)
            : parseWaterInput(values.waterGoalMl, WATER_GOAL_RULES, snapshot),
      },
      (fields) => acceptValue({ ...fields, id, sex, color, cardVisibility: profile?.cardVisibility ?? {} }),
    );
  }

  function saveProfile(draft: Draft<Profile>): Promise<void> {
    return store.database.commitTransaction(async (transaction) => {
      await profileRepository.saveRecord(transaction, draft);
      if (!profile) await store.saveDeviceState({ activeProfileId: id }, transaction);
    });
  }

  return (
    <FormScreen
      title={profile ? profileMessages.editTitle : profileMessages.createTitle}
      owner={profile}
      hasBackButton={!isFirstProfile}
      initialValues={initialValues}
      parseValues={parseValues}
      onSubmit={saveProfile}
      onClose={profile ? undefined : () => router.dismissTo('/')}
    >
      {isFirstProfile && <Text color="muted">{profileMessages.firstProfile}</Text>}
      <TextField name="name" label={profileMessages.name} autoFocus={!profile} autoCapitalize="words" />
      <DateField name="birthDate" label={profileMessages.birthDate} isOptional />
      <ChoiceField
        name="sex"
        label={profileMessages.sex}
        hint={profileMessages.sexHint}
        choices={toChoices(SEXES, profileMessages.sexes)}
        isOptional
        isStretched
      />
      <ChoiceField name="color" label={profileMessages.color} choices={COLOR_CHOICES} />
      <TextField
        name="allergies"
        label={profileMessages.allergies}
        hint={profileMessages.allergiesHint}
        isOptional
        multiline
      />
      <NumberField
        name="waterGoalMl"
        label={settingsMessages.waterGoal}
        suffix={unitMessages.water[settings.waterUnit]}
        hint={profileMessages.waterGoalHint(
          formatter.formatWater(getWaterGoal({ waterGoalMl: null }, settings)),
        )}
        isOptional
      />
      {children}
    </FormScreen>
  );
}
