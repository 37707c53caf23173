import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';

import { chartMessages } from '@/i18n/messages/chart';

import { IconButton } from '../button';
import { Caption, Text } from '../text';
import { createStyles } from '../theme';
import { RADIUS } from '../tokens';
import { useAnnouncement } from '../use-announcement';
import { isMarker } from './chart-model';
import { findAdjacentTargets } from './selection';
import type { ChartPartProps } from './use-chart-state';

const ZOOM_STEP = 2;
const PAN_STEP = 0.5;

const useStyles = createStyles((colors) => ({
  toolbar: { flexDirection: 'row', alignItems: 'center' },
  unit: { flexGrow: 1 },
  stepper: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    borderRadius: RADIUS,
    backgroundColor: colors.ground,
  },
  readout: { flex: 1, alignSelf: 'stretch', justifyContent: 'center' },
}));

/** The unit of the y axis, and the buttons that do the same as a pan and a pinch. */
export function ViewportControls({ chart: { unit, domain }, state }: ChartPartProps): ReactElement {
  const styles = useStyles();
  const { viewport, panChart, zoomChart } = state;
  return (
    <View style={styles.toolbar}>
      <Caption style={styles.unit}>{unit}</Caption>
      <IconButton
        icon={ArrowLeft}
        color="muted"
        label={chartMessages.panEarlier}
        isDisabled={viewport.min <= domain.min}
        onPress={() => panChart(-PAN_STEP)}
      />
      <IconButton
        icon={ArrowRight}
        color="muted"
        label={chartMessages.panLater}
        isDisabled={viewport.max >= domain.max}
        onPress={() => panChart(PAN_STEP)}
      />
      <IconButton
        icon={ZoomOut}
        color="muted"
        label={chartMessages.zoomOut}
        isDisabled={!state.isZoomed}
        onPress={() => zoomChart(1 / ZOOM_STEP)}
      />
      <IconButton
        icon={ZoomIn}
        color="muted"
        label={chartMessages.zoomIn}
        isDisabled={!state.canZoomIn}
        onPress={() => zoomChart(ZOOM_STEP)}
      />
    </View>
  );
}

/** Gives the last detail of `description`, the time, a line of its own. */
function Readout({ description }: { description: string }): ReactElement {
  const [, value = description, time] = /^(.*) · (.*)$/s.exec(description) ?? [];
  return (
    <>
      <Text variant="strong" isCentered>
        {value}
      </Text>
      <Caption isCentered>{time}</Caption>
    </>
  );
}

/** The exact value of the selection, between the buttons that do the same as a tap. */
export function ValueStepper({ chart, state, hint }: ChartPartProps & { hint?: string }): ReactElement {
  const styles = useStyles();
  const { selectedTarget: target, selectTarget } = state;
  const { previous, next } = findAdjacentTargets(state.model.targets, target, state.viewport);
  const description =
    target && (isMarker(target) ? target.description : chart.describePoint(target.point, target.series));
  useAnnouncement(description);
  return (
    <View style={styles.stepper}>
      <IconButton
        icon={ChevronLeft}
        label={chartMessages.previousValue}
        isDisabled={!previous}
        onPress={() => selectTarget(previous)}
      />
      <View
        aria-live={Platform.OS === 'web' ? 'polite' : 'off'}
        aria-atomic
        testID="chart-readout"
        style={styles.readout}
      >
        {description ? <Readout description={description} /> : <Caption isCentered>{hint}</Caption>}
      </View>
      <IconButton
        icon={ChevronRight}
        label={chartMessages.nextValue}
        isDisabled={!next}
        onPress={() => selectTarget(next)}
      />
    </View>
  );
}
