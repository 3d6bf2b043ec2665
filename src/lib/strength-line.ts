import type { Pause } from './meal-time';

/** About one point for every three pixels of a phone's width. */
const BUCKETS = 96;
/** A line across a longer silence would show chews that never were. */
const SILENCE = { ms: 5000, buckets: 4 };

export interface LinePoint {
  t: number;
  strength: number;
  warned: boolean;
}

/** Keeps each time bucket's strongest chew, so that no peak is lost. */
function thin(chews: readonly LinePoint[], bucketMs: number): LinePoint[] {
  const peaks = new Map<number, LinePoint>();
  for (const chew of chews) {
    const bucket = Math.floor(chew.t / bucketMs);
    const kept = peaks.get(bucket) ?? chew;
    const { t, strength } = chew.strength > kept.strength ? chew : kept;
    peaks.set(bucket, { t, strength, warned: kept.warned || chew.warned });
  }
  return [...peaks.values()];
}

/** The unbroken stretches of a line over `spanMs`. Pauses and silences part them. */
export function strengthLine(
  chews: readonly LinePoint[],
  pauses: readonly Pause[],
  spanMs: number,
): LinePoint[][] {
  const bucketMs = Math.max(1, spanMs / BUCKETS);
  const longestGap = Math.max(SILENCE.ms, SILENCE.buckets * bucketMs);
  const areJoined = (a: LinePoint, b: LinePoint) =>
    b.t - a.t <= longestGap &&
    !pauses.some(({ from }) => a.t <= from && from < b.t);

  const stretches: LinePoint[][] = [];
  for (const point of thin(chews, bucketMs)) {
    const previous = stretches.at(-1)?.at(-1);
    if (previous && areJoined(previous, point)) stretches.at(-1)?.push(point);
    else stretches.push([point]);
  }
  return stretches;
}
