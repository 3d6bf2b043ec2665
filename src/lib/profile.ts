import type { WarningLevel } from './strength';

export interface Profile {
  id: string;
  name: string;
  birthYear: number | null;
  warningLevel: WarningLevel;
  vibrate: boolean;
  minMealMinutes: number;
  maxChewsPerMin: number;
  createdAt: number;
}

export type WearerDetails = Pick<
  Profile,
  'name' | 'birthYear' | 'warningLevel'
>;

export type ProfileChanges = Partial<Omit<Profile, 'id' | 'createdAt'>>;

export const PROFILE_DEFAULTS = {
  warningLevel: 'medium',
  vibrate: true,
  minMealMinutes: 20,
  maxChewsPerMin: 60,
} as const;

export const TARGET_RANGES = {
  minMealMinutes: { min: 5, max: 60 },
  maxChewsPerMin: { min: 20, max: 120 },
} as const;

export type TargetName = keyof typeof TARGET_RANGES;
