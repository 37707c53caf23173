import type { NumberRange } from '@/domain/math';

import type { ChartProps } from './chart-props';

type ViewportLimits = Pick<ChartProps, 'domain' | 'minSpan'>;

/** The requested part of a domain. An infinite `span` or `max` follows the domain as it advances. */
export interface Zoom {
  span: number;
  max: number;
}

export const NO_ZOOM: Zoom = { span: Infinity, max: Infinity };

export function clampValue(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

export function getSpan({ min, max }: NumberRange): number {
  return max - min;
}

/** Returns the visible x range, which is always inside `domain`. */
export function getViewport({ span, max }: Zoom, domain: NumberRange): NumberRange {
  if (span >= getSpan(domain)) return domain;
  if (max <= domain.min + span) return { min: domain.min, max: domain.min + span };
  const clampedMax = Math.min(max, domain.max);
  return { min: clampedMax - span, max: clampedMax };
}

function createZoom(span: number, max: number, domain: NumberRange): Zoom {
  return span >= getSpan(domain) ? NO_ZOOM : { span, max: max >= domain.max ? Infinity : max };
}

/** Moves the viewport by `spanFraction` of its span. A positive fraction moves towards `domain.max`. */
export function panViewport(zoom: Zoom, spanFraction: number, domain: NumberRange): Zoom {
  const viewport = getViewport(zoom, domain);
  return createZoom(zoom.span, viewport.max + spanFraction * getSpan(viewport), domain);
}

/** Magnifies by `scale`. The x value at `anchorFraction` (0 to 1) of the viewport keeps its position. */
export function scaleViewport(
  zoom: Zoom,
  scale: number,
  anchorFraction: number,
  { domain, minSpan }: ViewportLimits,
): Zoom {
  const viewport = getViewport(zoom, domain);
  const previousSpan = Math.min(zoom.span, getSpan(domain));
  const span = Math.max(previousSpan / scale, minSpan);
  return createZoom(span, viewport.max + (1 - anchorFraction) * (span - previousSpan), domain);
}

/** Centres the viewport on `x`, unless `x` is already inside it. */
export function revealValue(zoom: Zoom, x: number, domain: NumberRange): Zoom {
  const { min, max } = getViewport(zoom, domain);
  return x > min && x < max ? zoom : createZoom(zoom.span, x + zoom.span / 2, domain);
}

/** Whether `next` is `previous` at a later time: a trailing range keeps its span, an open one its start. */
export function isSameRange(previous: NumberRange, next: NumberRange): boolean {
  const isOverlapping = next.min < previous.max && next.max > previous.min;
  return next.min === previous.min || (isOverlapping && getSpan(next) === getSpan(previous));
}
