/** The closed interval `[min, max]`. */
export interface NumberRange {
  min: number;
  max: number;
}

export function isInRange(value: number, { min, max }: NumberRange): boolean {
  return value >= min && value <= max;
}

/** Rounds half up on the decimal value, so 1.005 becomes 1.01 despite its binary representation. */
export function roundToDecimals(value: number, decimalCount: number): number {
  const scale = 10 ** decimalCount;
  return Math.round(Number((value * scale).toPrecision(14))) / scale;
}

export function calculateSum(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

export function calculateMean(values: readonly number[]): number | undefined {
  return values.length === 0 ? undefined : calculateSum(values) / values.length;
}

export function calculateLowerMedian(values: readonly number[]): number | undefined {
  return [...values].sort((left, right) => left - right)[Math.ceil(values.length / 2) - 1];
}

/** Returns the first item with the highest score. */
export function findMaximumBy<T>(items: readonly T[], getScore: (item: T) => number): T | undefined {
  return items.reduce<T | undefined>(
    (maximum, item) => (maximum === undefined || getScore(item) > getScore(maximum) ? item : maximum),
    undefined,
  );
}
