import { router } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import { compareStructural } from 'mobx';
import { memo, useRef, type ReactElement, type RefObject } from 'react';
import { View } from 'react-native';

import type { Entry } from '@/domain/record';
import { DAY_MS } from '@/domain/time';
import { trackerMessages } from '@/i18n/messages/tracker';
import { IconButton } from '@/ui/button';
import { Headline, type HeadlineProps } from '@/ui/headline';
import { Icon } from '@/ui/icon';
import { Column } from '@/ui/layout';
import { createLazyModule, useLazyModule } from '@/ui/lazy-module';
import { Caption, Text } from '@/ui/text';
import { createStyles } from '@/ui/theme';
import { SPACE } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

import type { TrackerProps } from './tracker-definition';
import { useEntryWriter } from './use-entry-writer';

interface EntryRowProps extends TrackerProps {
  entry: Entry;
  description: HeadlineProps;
  /** Shows the tracker's icon, in a list that mixes trackers. */
  hasIcon?: boolean;
  /** While true, a press does not open the entry. */
  isSwiping?: RefObject<boolean>;
  onDelete?(): void;
}

const swipeModule = createLazyModule(() => import('@/ui/swipe-to-delete'));

const useStyles = createStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderBottomWidth: 1,
    borderBottomColor: colors.rule,
  },
  target: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: SPACE.md,
    minHeight: 56,
    paddingVertical: SPACE.sm,
    paddingHorizontal: SPACE.lg,
  },
  time: { alignItems: 'flex-end', maxWidth: '100%' },
}));

/** One entry of a history. Pressing it opens the edit form. */
export const EntryRow = memo(function EntryRow({
  tracker,
  context,
  entry,
  description,
  hasIcon,
  isSwiping,
  onDelete,
}: EntryRowProps): ReactElement {
  const styles = useStyles();
  const { formatter, now } = context;
  const instant = tracker.repository.getInstant(entry);
  return (
    <View style={styles.row}>
      <Touchable
        style={styles.target}
        onPress={() => isSwiping?.current || router.navigate(`/${tracker.id}/${entry.id}`)}
      >
        {hasIcon && <Icon glyph={tracker.icon} color={tracker.accent} />}
        <Column basis={120}>
          <Headline variant="strong" {...description} />
        </Column>
        {instant !== undefined && (
          <View style={styles.time}>
            <Text>{formatter.formatTime(instant)}</Text>
            {now - instant < DAY_MS && <Caption>{formatter.formatElapsed(instant)}</Caption>}
          </View>
        )}
      </Touchable>
      {onDelete && (
        <IconButton
          icon={Trash}
          color="muted"
          label={trackerMessages.deleteRow(description.value)}
          onPress={onDelete}
        />
      )}
    </View>
  );
}, compareStructural);

/** A row that a swipe or its button deletes, with Undo. It renders before the gesture code has loaded. */
export const DeletableEntryRow = memo(function DeletableEntryRow(props: EntryRowProps): ReactElement {
  const swipe = useLazyModule(swipeModule);
  const writer = useEntryWriter(props);
  const deleteEntry = (): void => writer.deleteEntry(props.entry);
  const isSwiping = useRef(false);
  const row = <EntryRow {...props} isSwiping={isSwiping} onDelete={deleteEntry} />;
  if (!swipe) return row;
  return (
    <swipe.SwipeToDelete onSwipingChange={(value) => (isSwiping.current = value)} onDelete={deleteEntry}>
      {row}
    </swipe.SwipeToDelete>
  );
}, compareStructural);
