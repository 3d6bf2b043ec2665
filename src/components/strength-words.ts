import type { WarningLevel, Zone } from '@/lib/strength';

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
