import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Entry } from '@/domain/record';
import { trackerMessages } from '@/i18n/messages/tracker';
import { IconButton } from '@/ui/button';
import { Card, CardHeader, CardSection } from '@/ui/card';
import { Headline, type HeadlineProps } from '@/ui/headline';
import { navigateForProfile } from '@/ui/navigation';
import { Caption } from '@/ui/text';
import { scaleWithText } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

import { createAddAction } from './tracker-actions';
import type { TrackerCardProps, TrackerProps } from './tracker-definition';

interface TrackerCardFrameProps extends TrackerProps {
  /** Undefined shows the empty state. */
  headline: HeadlineProps | undefined;
  size?: keyof typeof CARD_BASES;
  /** False where Home's footer already has the button. */
  hasAddButton?: boolean;
  /** Controls and notices below the pressable area. */
  children?: ReactNode;
}

const CARD_BASES = { small: 158, medium: 440 } as const;

const styles = StyleSheet.create({
  target: { flexGrow: 1 },
  addButton: { position: 'absolute', top: -5, right: -5 },
});

/** A Home card. Pressing it opens the tracker, and its corner button opens the form. */
export function TrackerCard({
  tracker,
  context,
  headline,
  size = 'small',
  hasAddButton = true,
  children,
}: TrackerCardFrameProps): ReactElement {
  return (
    <Card flexGrow={1} flexShrink={1} flexBasis={scaleWithText(CARD_BASES[size])}>
      <Touchable
        style={styles.target}
        onPress={() => navigateForProfile(`/${tracker.id}`, context.profileId)}
      >
        <CardHeader
          title={tracker.title}
          icon={tracker.icon}
          accent={tracker.accent}
          hasChevron={!hasAddButton}
        />

        <CardSection>
          {headline ? (
            <Headline variant={size === 'small' ? 'value' : 'headline'} {...headline} />
          ) : (
            <Caption>{trackerMessages.emptyCard}</Caption>
          )}
        </CardSection>
      </Touchable>
      {hasAddButton && (
        <View style={styles.addButton}>
          <IconButton icon={Plus} {...createAddAction(tracker, context.profileId)} />
        </View>
      )}
      {children}
    </Card>
  );
}

/** Describes `entry` with its time in place of its details. */
export function describeLatestEntry(entry: Entry, { tracker, context }: TrackerProps): HeadlineProps {
  const { repository } = tracker;
  const { formatter, timeZone } = context;
  const instant = repository.getInstant(entry);
  const detail =
    instant === undefined
      ? formatter.formatDay(repository.getDate(entry, timeZone))
      : formatter.formatElapsedAndTime(instant);
  return { ...tracker.describeEntry(entry, context), detail };
}

/** The card of a tracker whose summary is its latest entry. */
export function LatestEntryCard({ summary: [entry], ...props }: TrackerCardProps<Entry[]>): ReactElement {
  return <TrackerCard {...props} headline={entry && describeLatestEntry(entry, props)} />;
}
