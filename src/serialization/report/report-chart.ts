import { scaleLinear } from 'd3-scale';
import escapeHtml from 'escape-html';

import type { ReportData } from '@/db/report-queries';
import { groupBy } from '@/domain/group-by';
import { fromCelsius, isFever, MAX_READING_GAP_MS } from '@/domain/temperature';
import { listTimeTicks } from '@/i18n/axis-ticks';
import { getMedicationName } from '@/i18n/describe-dose';
import { temperatureMessages } from '@/i18n/messages/temperature';

import type { ReportContext } from './report-facts';

const WIDTH = 720;
const PLOT = { left: 62, right: WIDTH - 20, top: 8, bottom: 140 };
const AXIS_HEIGHT = 20;
const LANE_HEIGHT = 26;
const MAX_X_TICKS = 9;
const Y_TICK_COUNT = 5;

/**
 * Draws the readings and one lane of doses per medication as SVG, in black and white: fever readings are
 * filled and others hollow. Returns an empty string for fewer than two readings.
 */
export function renderReportChart(
  { temperatures, doses, timeRange }: ReportData,
  { formatter, settings, medications }: ReportContext,
): string {
  if (temperatures.length < 2) return '';
  const threshold = fromCelsius(settings.feverThresholdC, settings.tempUnit);
  const values = temperatures.map(({ valueC }) => fromCelsius(valueC, settings.tempUnit));
  const scaleX = scaleLinear([timeRange.startAt, timeRange.endAt], [PLOT.left, PLOT.right]);
  const scaleY = scaleLinear(
    [Math.min(threshold, ...values) - 0.3, Math.max(threshold, ...values) + 0.3],
    [PLOT.bottom, PLOT.top],
  );
  const drawRule = (y: number, attributes: string): string =>
    `<path d="M${PLOT.left} ${y}H${PLOT.right}" ${attributes}/>`;
  const drawText = (x: number, y: number, anchor: string, text: string): string =>
    `<text x="${x}" y="${y}" text-anchor="${anchor}">${escapeHtml(text)}</text>`;

  const points = temperatures.map((reading, index) => ({
    x: scaleX(reading.takenAt),
    y: scaleY(values[index] as number),
    fill: isFever(reading.valueC, settings) ? '#000' : '#fff',
    command:
      reading.takenAt - (temperatures[index - 1]?.takenAt ?? -Infinity) > MAX_READING_GAP_MS ? 'M' : 'L',
  }));
  const lanes = [...groupBy(doses, (dose) => dose.medicationId).values()];

  const elements = [
    ...scaleY
      .ticks(Y_TICK_COUNT)
      .map(
        (tick) =>
          drawRule(scaleY(tick), 'stroke="#ccc"') +
          drawText(PLOT.left - 6, scaleY(tick) + 4, 'end', formatter.formatDegrees(tick)),
      ),
    ...listTimeTicks({ min: timeRange.startAt, max: timeRange.endAt }, MAX_X_TICKS, formatter).map(
      ({ x, label }) =>
        `<path d="M${scaleX(x)} ${PLOT.top}V${PLOT.bottom + 3}" stroke="#ccc"/>${drawText(scaleX(x), PLOT.bottom + 15, 'middle', label)}`,
    ),
    drawRule(PLOT.bottom, 'stroke="#000"'),
    drawRule(scaleY(threshold), 'stroke="#000" stroke-dasharray="5 4"'),
    `<path d="${points.map(({ command, x, y }) => `${command}${x} ${y}`).join('')}" fill="none" stroke="#000" stroke-width="1.5"/>`,
    ...points.map(({ x, y, fill }) => `<circle cx="${x}" cy="${y}" r="3" fill="${fill}" stroke="#000"/>`),
    drawText(
      PLOT.left + 4,
      scaleY(threshold) + 13,
      'start',
      temperatureMessages.threshold(formatter.formatDegrees(threshold)),
    ),
    ...lanes.map((laneDoses, index) => {
      const y = PLOT.bottom + AXIS_HEIGHT + (index + 1) * LANE_HEIGHT;
      const markers = laneDoses.map(({ givenAt }) => `M${scaleX(givenAt)} ${y - 9}l5 9h-10z`).join('');
      return `${drawRule(y, 'stroke="#ccc"')}${drawText(PLOT.left, y - 13, 'start', getMedicationName(laneDoses[0], medications))}<path d="${markers}"/>`;
    }),
  ];
  const height = PLOT.bottom + AXIS_HEIGHT + lanes.length * LANE_HEIGHT + 2;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${WIDTH} ${height}" font-size="11.5">${elements.join('')}</svg>`;
}
