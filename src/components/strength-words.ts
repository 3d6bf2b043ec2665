import { THRESHOLDS, type WarningLevel, type Zone } from '@/lib/strength';

export const ZONE_NAMES: Record<Zone, string> = {
  gentle: 'Gentle',
  firm: 'Firm',
  tooStrong: 'Too strong',
};

export const LEVEL_NAMES: Record<WarningLevel, string> = {
  low: 'Low',
  medium: 'Medium',
  high: 'High',
};

/** People read "Low" as "few warnings", and it is the opposite. */
export const LEVEL_LABELS: Record<WarningLevel, string> = {
  low: `Low: warns from ${THRESHOLDS.low}, the most warnings`,
  medium: `Medium: warns from ${THRESHOLDS.medium}`,
  high: `High: warns from ${THRESHOLDS.high}, the fewest warnings`,
};
