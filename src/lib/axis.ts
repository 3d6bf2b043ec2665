const MOST_STEPS = 4;

/** Whole, round axis values from 0 up to at least `highest`. */
export function roundTicks(highest: number): number[] {
  const top = Math.max(highest, 1);
  const magnitude = 10 ** Math.max(0, Math.floor(Math.log10(top / MOST_STEPS)));
  const multiple =
    [1, 2, 5].find((m) => m * magnitude * MOST_STEPS >= top) ?? 10;
  const step = multiple * magnitude;
  return Array.from({ length: Math.ceil(top / step) + 1 }, (_, i) => i * step);
}
