export const MAX_STRENGTH = 100;
export const RAW_PER_POINT = 100;
export const MAX_RAW_STRENGTH = MAX_STRENGTH * RAW_PER_POINT;

export const WARNING_LEVELS = ['low', 'medium', 'high'] as const;
export type WarningLevel = (typeof WARNING_LEVELS)[number];

export const THRESHOLDS: Record<WarningLevel, number> = {
  low: 60,
  medium: 70,
  high: 80,
};

export const ZONES = ['gentle', 'firm', 'tooStrong'] as const;
export type Zone = (typeof ZONES)[number];
export type ZoneFigures = Record<Zone, number>;

const FIRM_BAND = 15;

/** Each zone takes in its `from` and leaves its `to` to the next one. */
export function zoneRanges(threshold: number) {
  return {
    gentle: { from: 0, to: threshold - FIRM_BAND },
    firm: { from: threshold - FIRM_BAND, to: threshold },
    tooStrong: { from: threshold, to: MAX_STRENGTH },
  };
}

export function zoneOf(strength: number, threshold: number): Zone {
  if (strength >= threshold) return 'tooStrong';
  return strength >= threshold - FIRM_BAND ? 'firm' : 'gentle';
}

/** Rounded down, so that 69.99 never reads "70" without a warning. */
export function shownReading(strength: number): number {
  return Math.floor(strength);
}

export function countZones(
  chews: readonly { strength: number }[],
  threshold: number,
): ZoneFigures {
  const counts = { gentle: 0, firm: 0, tooStrong: 0 };
  for (const chew of chews) counts[zoneOf(chew.strength, threshold)] += 1;
  return counts;
}

function sumOf(figures: ZoneFigures): number {
  return figures.gentle + figures.firm + figures.tooStrong;
}

/** Whole percentages that add up to 100. A zone with any chews never reads 0. */
export function zoneShares(counts: ZoneFigures): ZoneFigures | null {
  const total = sumOf(counts);
  if (total === 0) return null;

  const shares = { ...counts };
  for (const zone of ZONES.filter((name) => counts[name] > 0)) {
    shares[zone] = Math.max(1, Math.round((counts[zone] * 100) / total));
  }
  // Rounding is least noticed in the largest share.
  const largest = ZONES.reduce((a, b) => (counts[b] > counts[a] ? b : a));
  shares[largest] += 100 - sumOf(shares);
  return shares;
}

export function suggestsSensorCheck(counts: ZoneFigures): boolean {
  return counts.tooStrong > sumOf(counts) / 4;
}
