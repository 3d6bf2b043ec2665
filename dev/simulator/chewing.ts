export function nextChewGapMs(): number {
  return Math.round(600 + Math.random() * 600);
}

/** From 20 to 90: mostly in the forties, and now and then strong. */
export function nextChewStrength(): number {
  if (Math.random() < 0.03) return 70 + Math.random() * 20;
  return 20 + (Math.random() + Math.random() + Math.random()) * 16;
}
