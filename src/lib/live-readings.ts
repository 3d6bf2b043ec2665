// What the live screen shows, derived from the meal at `meal.t`.
import {
  activeMsOf,
  chewsInLiveWindow,
  LIVE_WINDOW_MS,
  RECONNECT_WINDOW_MS,
  type LiveMeal,
} from './live-meal';
import { chewsPerMinute } from './meal';
import { isPaused } from './meal-time';
import { SIGNAL_LIMITS } from './signal-limits';

const GAUGE_REST_MS = 3000;
const PACE_WARM_UP_MS = 15_000;

/** The last chew's strength, or null once it is no longer live. */
export function gaugeStrength(meal: LiveMeal): number | null {
  const chew = meal.recentChews.at(-1);
  if (!chew || isPaused(meal.pauses)) return null;
  return meal.t - chew.t < GAUGE_REST_MS ? chew.strength : null;
}

export function livePace(meal: LiveMeal): number | null {
  const activeMs = activeMsOf(meal);
  if (activeMs < PACE_WARM_UP_MS) return null;
  const seconds = Math.min(activeMs, LIVE_WINDOW_MS) / 1000;
  return chewsPerMinute(chewsInLiveWindow(meal).length, seconds);
}

export function isTooFast(meal: LiveMeal): boolean {
  return (livePace(meal) ?? 0) > meal.setup.maxChewsPerMin;
}

export function reconnectSecondsLeft(meal: LiveMeal): number | null {
  if (meal.linkLostAt === null) return null;
  return Math.ceil((meal.linkLostAt + RECONNECT_WINDOW_MS - meal.t) / 1000);
}

export function cannotUnderstandSensor(meal: LiveMeal): boolean {
  return meal.unreadableInARow >= SIGNAL_LIMITS.meal.unreadablePackets;
}
