import { startMinute, type Day, type LocalTime } from './calendar';
import type { Meal } from './meal';
import {
  comparedRange,
  daysIn,
  includesDay,
  isJustDay,
  type Period,
} from './periods';

export type FigureName = 'chews' | 'mealSeconds' | 'strength' | 'warnings';

/** Null is "no value", which is not the same as 0. */
type Figures = Record<FigureName, number | null>;

/** One bar's worth of meals: a day, or a single meal with its start. */
export interface StatsColumn {
  day: Day;
  minuteOfDay: number | null;
  figures: Figures;
}

export interface PeriodStats {
  mealCount: number;
  figures: Figures;
  earlierFigures: Figures;
  columns: StatsColumn[];
}

function total(meals: readonly Meal[], pick: (meal: Meal) => number) {
  return meals.length === 0
    ? null
    : meals.reduce((sum, meal) => sum + pick(meal), 0);
}

function ratio(sum: number | null, count: number | null) {
  return sum === null || !count ? null : sum / count;
}

export function figuresOf(meals: readonly Meal[]): Figures {
  // An interrupted meal's length says nothing about how slowly someone ate.
  const completed = meals.filter((meal) => meal.status === 'completed');
  const seconds = total(completed, (meal) => meal.activeSeconds);
  const chews = total(meals, (meal) => meal.totalChews);
  const strengthSum = total(
    meals,
    (meal) => meal.avgStrength * meal.totalChews,
  );
  return {
    chews,
    mealSeconds: ratio(seconds, completed.length),
    strength: ratio(strengthSum, chews),
    warnings: total(meals, (meal) => meal.warningCount),
  };
}

function columnsOf(period: Period, meals: readonly Meal[]): StatsColumn[] {
  if (period.kind === 'day') {
    return meals.map((meal) => ({
      day: meal.day,
      minuteOfDay: startMinute(meal),
      figures: figuresOf([meal]),
    }));
  }
  return daysIn(period).map((day) => ({
    day,
    minuteOfDay: null,
    figures: figuresOf(meals.filter((meal) => meal.day === day)),
  }));
}

/** `meals` are those of the period and of the one before it, oldest first. */
export function periodStats(
  period: Period,
  meals: readonly Meal[],
  now: LocalTime,
): PeriodStats {
  const compared = comparedRange(period, now.day);
  const showsToday = isJustDay(period, now.day);
  const current = meals.filter((meal) => includesDay(period, meal.day));
  const earlier = meals
    .filter((meal) => includesDay(compared, meal.day))
    .filter((meal) => !showsToday || startMinute(meal) <= now.minuteOfDay);
  return {
    mealCount: current.length,
    figures: figuresOf(current),
    earlierFigures: figuresOf(earlier),
    columns: columnsOf(period, current),
  };
}

/**
 * The change between two figures as they are shown: in percent for chews, in
 * minutes for meal time, and in points or warnings otherwise.
 */
export function figureChange(
  name: FigureName,
  now: number | null,
  before: number | null,
): number | null {
  if (now === null || before === null) return null;
  if (name === 'chews') {
    return before === 0 ? null : Math.round((now * 100) / before) - 100;
  }
  const unit = name === 'mealSeconds' ? 60 : 1;
  return Math.round(now / unit) - Math.round(before / unit);
}
