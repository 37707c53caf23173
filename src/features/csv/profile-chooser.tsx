import type { ReactElement } from 'react';

import { csvMessages } from '@/i18n/messages/csv';
import { useAppSnapshot } from '@/state/app-context';
import { ChoiceGroup } from '@/ui/chip';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/text';

/** Renders nothing in a household of one. */
export function ProfileChooser({
  profileId,
  onChange,
}: {
  profileId: string;
  onChange(profileId: string): void;
}): ReactElement | null {
  const { profiles } = useAppSnapshot();
  if (profiles.length < 2) return null;
  const choices = profiles.map(({ id, name, color }) => ({ value: id, label: name, accent: color }));
  return (
    <Column gap="sm">
      <Text variant="label">{csvMessages.profile}</Text>
      <ChoiceGroup label={csvMessages.profile} choices={choices} value={profileId} onChange={onChange} />
    </Column>
  );
}
