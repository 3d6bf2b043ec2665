import type { Pause } from './meal-time';

/** About one point for every two or three pixels of a phone's width. */
const BUCKETS = 120;

export interface LinePoint {
  t: number;
  strength: number;
  warned: boolean;
}

/** Keeps each time bucket's strongest chew, so that no peak is lost. */
function thin(chews: readonly LinePoint[], spanMs: number): LinePoint[] {
  const bucketMs = Math.max(1, spanMs / BUCKETS);
  const peaks = new Map<number, LinePoint>();
  for (const chew of chews) {
    const bucket = Math.floor(chew.t / bucketMs);
    const kept = peaks.get(bucket) ?? chew;
    const { t, strength } = chew.strength > kept.strength ? chew : kept;
    peaks.set(bucket, { t, strength, warned: kept.warned || chew.warned });
  }
  return [...peaks.values()];
}

/** The unbroken stretches of a line over `spanMs`. Each pause starts a new one. */
export function strengthLine(
  chews: readonly LinePoint[],
  pauses: readonly Pause[],
  spanMs: number,
): LinePoint[][] {
  const stretches = new Map<number, LinePoint[]>();
  for (const point of thin(chews, spanMs)) {
    const pausesBefore = pauses.filter((pause) => pause.from < point.t).length;
    const stretch = stretches.get(pausesBefore) ?? [];
    stretch.push(point);
    stretches.set(pausesBefore, stretch);
  }
  return [...stretches.values()];
}
