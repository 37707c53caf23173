import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { use, type ReactElement } from 'react';

import type { Action } from './button';
import { Icon } from './icon';
import { Row } from './layout';
import type { AccentColor } from './palette';
import { Text } from './text';
import { AccentContext, createStyles, useFillColor } from './theme';
import { RADIUS, SPACE } from './tokens';
import { Touchable } from './touchable';

interface ChipProps extends Action {
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  /** Overrides the screen's accent, and colours the label while the chip is not selected. */
  accent?: AccentColor;
  isStretched?: boolean;
}

const useStyles = createStyles((colors) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    maxWidth: '100%',
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colors.rule,
    backgroundColor: colors.surface,
  },
  stretched: { flexGrow: 1, paddingHorizontal: SPACE.sm },
}));

export function Chip({
  label,
  role = 'button',
  isSelected = false,
  accent,
  isStretched,
  onPress,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const screenAccent = use(AccentContext);
  const fill = useFillColor(accent ?? screenAccent);
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      style={[styles.chip, isSelected && fill, isStretched && styles.stretched]}
    >
      {role === 'checkbox' && (
        <Icon
          glyph={isSelected ? SquareCheck : Square}
          size={18}
          color={isSelected ? 'inverse' : 'outline'}
        />
      )}
      <Text color={isSelected ? 'inverse' : accent}>{label}</Text>
    </Touchable>
  );
}

export interface Choice<T> {
  value: T;
  label: string;
  accent?: AccentColor;
}

export function toChoices<T extends string | number>(
  values: readonly T[],
  labels: Record<T, string>,
): Choice<T>[] {
  return values.map((value) => ({ value, label: labels[value] }));
}

interface ChoiceGroupProps<T> {
  label: string;
  choices: readonly Choice<T>[];
  value: T;
  isStretched?: boolean;
  onChange(value: T): void;
}

/** A single choice among chips. `label` names the group for screen readers. */
export function ChoiceGroup<T>({
  label,
  choices,
  value,
  isStretched,
  onChange,
}: ChoiceGroupProps<T>): ReactElement {
  return (
    <Row role="radiogroup" aria-label={label} isWrapping>
      {choices.map((choice) => (
        <Chip
          key={String(choice.value)}
          role="radio"
          label={choice.label}
          accent={choice.accent}
          isSelected={choice.value === value}
          isStretched={isStretched}
          onPress={() => onChange(choice.value)}
        />
      ))}
    </Row>
  );
}

/** Any number of choices among chips. `onChange` receives the selected values in the order of `choices`. */
export function MultipleChoiceGroup<T>({
  label,
  choices,
  value,
  onChange,
}: Pick<ChoiceGroupProps<T>, 'label' | 'choices'> & {
  value: readonly T[];
  onChange(value: T[]): void;
}): ReactElement {
  const toggleValue = (toggled: T): void =>
    onChange(
      choices.map((choice) => choice.value).filter((item) => value.includes(item) !== (item === toggled)),
    );
  return (
    <Row role="group" aria-label={label} isWrapping>
      {choices.map((choice) => (
        <Chip
          key={String(choice.value)}
          role="checkbox"
          label={choice.label}
          isSelected={value.includes(choice.value)}
          isStretched
          onPress={() => toggleValue(choice.value)}
        />
      ))}
    </Row>
  );
}
