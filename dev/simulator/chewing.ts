export function nextChewGapMs(random: () => number): number {
  return Math.round(600 + random() * 600);
}

/** From 20 to 90: mostly in the forties, and now and then strong. */
export function nextChewStrength(random: () => number): number {
  if (random() < 0.03) return 70 + random() * 20;
  return 20 + (random() + random() + random()) * 16;
}
