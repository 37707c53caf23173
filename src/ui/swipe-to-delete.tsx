import Trash from 'lucide-react-native/icons/trash';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from './icon';
import { createStyles } from './theme';

const ACTION_WIDTH = 120;

const useStyles = createStyles((colors) => ({
  root: { flexGrow: 0 },
  action: {
    width: ACTION_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.danger,
  },
}));

/** Calls `onDelete` when `children` are swiped to the left. */
export function SwipeToDelete({
  onDelete,
  children,
}: {
  onDelete(): void;
  children: ReactNode;
}): ReactElement {
  const styles = useStyles();
  const swipeable = useRef<SwipeableMethods>(null);
  return (
    <GestureHandlerRootView style={styles.root}>
      <Swipeable
        ref={swipeable}
        overshootRight={false}
        rightThreshold={ACTION_WIDTH * 0.75}
        renderRightActions={() => (
          <View style={styles.action}>
            <Icon glyph={Trash} color="inverse" size={24} />
          </View>
        )}
        onSwipeableWillOpen={() => {
          // The list recycles this row for another entry, and a failed deletion leaves it in place.
          swipeable.current?.reset();
          onDelete();
        }}
      >
        {children}
      </Swipeable>
    </GestureHandlerRootView>
  );
}
