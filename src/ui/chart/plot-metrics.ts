/** Lengths in pixels at a text scale of 1. */
export const PLOT_METRICS = {
  valueAreaHeight: 176,
  laneHeight: 38,
  axisHeight: 24,
  textHeight: 20,
  /** The mean advance of a caption's character, rounded up. */
  characterWidth: 8,
  tickSpacing: 58,
} as const;

export interface PlotSize {
  width: number;
  /** The user's text size as a multiple of the default. */
  textScale: number;
}

export function getPlotHeight(laneCount: number): number {
  return PLOT_METRICS.valueAreaHeight + laneCount * PLOT_METRICS.laneHeight + PLOT_METRICS.axisHeight;
}
