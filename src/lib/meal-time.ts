/** Times are ms since the meal began. `to` is null while the pause lasts. */
export interface Pause {
  from: number;
  to: number | null;
}

export interface ClosedPause extends Pause {
  to: number;
}

export function isPaused(pauses: readonly Pause[]): boolean {
  return pauses.at(-1)?.to === null;
}

function endBy(pause: Pause, t: number): number {
  return Math.min(pause.to ?? t, t);
}

/** The pauses as they stand if time stops at `t`. */
export function pausesUpTo(pauses: readonly Pause[], t: number): ClosedPause[] {
  return pauses
    .map((pause) => ({ from: pause.from, to: endBy(pause, t) }))
    .filter((pause) => pause.from < pause.to);
}

export function activeMsAt(pauses: readonly Pause[], t: number): number {
  return pauses.reduce(
    (active, pause) => active - Math.max(0, endBy(pause, t) - pause.from),
    t,
  );
}

/** The latest moment that a meal's stored progress proves it reached. */
export function lastStoredMoment(
  pauses: readonly Pause[],
  activeSeconds: number,
): number {
  const lastPause = pauses.at(-1);
  const lastEdge = lastPause ? (lastPause.to ?? lastPause.from) : 0;
  const activeSinceEdge = activeSeconds * 1000 - activeMsAt(pauses, lastEdge);
  return lastEdge + Math.max(0, activeSinceEdge);
}
