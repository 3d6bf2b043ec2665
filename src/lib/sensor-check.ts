import { SIGNAL_LIMITS } from './signal-limits';
import {
  MAX_RAW_STRENGTH,
  RAW_PER_POINT,
  THRESHOLDS,
  WARNING_LEVELS,
  type WarningLevel,
} from './strength';

const LIMITS = SIGNAL_LIMITS.check;

export interface GoodSignal {
  kind: 'good';
  usualStrength: number;
  level: WarningLevel;
  /** Even the highest level leaves too little room above the usual chew. */
  warnsOften: boolean;
}

export type CheckVerdict =
  GoodSignal | { kind: 'tooFewChews' | 'tooWeak' | 'saturated' };

function median(values: readonly number[]): number {
  const sorted = [...values].sort((a, b) => a - b);
  const outer = Math.floor((sorted.length - 1) / 2);
  const middle = sorted.slice(outer, sorted.length - outer);
  return middle.reduce((sum, value) => sum + value, 0) / middle.length;
}

export function judgeCheck(raws: readonly number[]): CheckVerdict {
  if (raws.length < LIMITS.chews) return { kind: 'tooFewChews' };

  const saturated = raws.filter((raw) => raw === MAX_RAW_STRENGTH);
  if (saturated.length >= LIMITS.saturatedChews) return { kind: 'saturated' };

  const usualStrength = median(raws) / RAW_PER_POINT;
  if (usualStrength < LIMITS.weakestMedian) return { kind: 'tooWeak' };

  const roomy = WARNING_LEVELS.find(
    (level) =>
      THRESHOLDS[level] * 100 >= usualStrength * LIMITS.headroomPercent,
  );
  return {
    kind: 'good',
    usualStrength,
    level: roomy ?? 'high',
    warnsOften: roomy === undefined,
  };
}
