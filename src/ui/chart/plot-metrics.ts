/** Lengths in pixels at a text scale of 1. */
export const PLOT_METRICS = {
  valueAreaHeight: 184,
  laneHeight: 37,
  axisHeight: 24,
  textHeight: 20,
  /** The approximate advance of a caption's digit or letter. */
  characterWidth: 8.5,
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
