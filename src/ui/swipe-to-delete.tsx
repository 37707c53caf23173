import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
  usePanGesture,
  type PanGestureConfig,
} from 'react-native-gesture-handler';

import { Icon } from './icon';
import { createStyles } from './theme';

interface SwipeToDeleteProps {
  onSwipingChange(isSwiping: boolean): void;
  onDelete(): void;
  children: ReactNode;
}

const ACTIVATION_DISTANCE = 12;
const DELETE_DISTANCE = 96;

const useStyles = createStyles((colors) => ({
  root: { overflow: 'hidden' },
  action: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.muted,
  },
  armed: { backgroundColor: colors.danger },
}));

/** Calls `onDelete` when `children` are swiped far enough to the left and released. */
export function SwipeToDelete({ onSwipingChange, onDelete, children }: SwipeToDeleteProps): ReactElement {
  const styles = useStyles();
  const [distance, setDistance] = useState(0);
  const config: PanGestureConfig = {
    disableReanimated: true,
    activeOffsetX: -ACTIVATION_DISTANCE,
    failOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onActivate: () => onSwipingChange(true),
    onUpdate: ({ translationX }) => setDistance(Math.max(0, -translationX)),
    onDeactivate({ translationX, canceled }) {
      setDistance(0);
      if (!canceled && -translationX >= DELETE_DISTANCE) onDelete();
      // A swipe with a mouse is followed by a click, which must still count as part of it.
      setTimeout(() => onSwipingChange(false));
    },
  };
  // In a browser, each render discards the detector's own `touchAction`, and the default blocks scrolling.
  const gesture = usePanGesture(Object.assign(config, { touchAction: 'pan-y' }));
  return (
    <GestureHandlerRootView style={styles.root}>
      {distance > 0 && (
        <View style={[styles.action, distance >= DELETE_DISTANCE && styles.armed, { width: distance }]}>
          <Icon glyph={Trash} color="inverse" size={24} />
        </View>
      )}
      <GestureDetector gesture={gesture}>
        <View style={{ transform: [{ translateX: -distance }] }}>{children}</View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}
