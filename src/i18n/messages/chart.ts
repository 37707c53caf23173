export const chartMessages = {
  hint: 'Tap the chart for an exact value.',
  unavailable: 'The chart could not be drawn. The arrows below show each value.',
  previousValue: 'Previous value',
  nextValue: 'Next value',
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  panEarlier: 'Show earlier',
  panLater: 'Show later',
};
