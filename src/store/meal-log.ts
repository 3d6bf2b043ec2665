import { createStore } from 'zustand/vanilla';
import type { Day } from '@/lib/calendar';
import { createListeners } from '@/lib/listeners';
import type { Ending } from '@/lib/live-meal';
import type { Meal, MealNotes } from '@/lib/meal';
import { periodBefore, type Period } from '@/lib/periods';
import { countZones, type ZoneFigures } from '@/lib/strength';
import { strengthLine, type LinePoint } from '@/lib/strength-line';
import type { Database } from '@/services/storage/database';
import {
  countMeals,
  readChews,
  readHistoryPage,
  readLastMeal,
  readMeal,
  readMealsIn,
} from '@/services/storage/meal-reads';
import { deleteMeal, updateNotes } from '@/services/storage/meal-writes';

export interface EndedMeal {
  id: string;
  profileId: string;
  status: Meal['status'];
  cause: Ending['cause'] | 'appClosed';
}

export interface MealReport {
  meal: Meal;
  zoneCounts: ZoneFigures;
  line: LinePoint[][];
}

export type MealLog = ReturnType<typeof createMealLog>;

/** Finished meals. `justEnded` is one that the wearer has not been shown yet. */
export function createMealLog(db: Database) {
  const store = createStore<{ justEnded: EndedMeal | null }>(() => ({
    justEnded: null,
  }));
  const changes = createListeners<{ deletedId?: string }>();

  function acknowledgeEnded() {
    store.setState({ justEnded: null });
  }

  function noteEnded(justEnded: EndedMeal) {
    store.setState({ justEnded });
    changes.tell({});
  }

  async function readReport(id: string): Promise<MealReport | null> {
    const meal = await readMeal(db, id);
    if (!meal) return null;
    const chews = await readChews(db, id);
    return {
      meal,
      zoneCounts: countZones(chews, meal.threshold),
      line: strengthLine(chews, meal.pauses, meal.endedAt - meal.startedAt),
    };
  }

  async function saveNotes(id: string, notes: MealNotes) {
    await updateNotes(db, id, notes);
    changes.tell({});
  }

  async function remove(id: string) {
    await deleteMeal(db, id);
    if (store.getState().justEnded?.id === id) acknowledgeEnded();
    changes.tell({ deletedId: id });
  }

  return {
    ...store,
    onChange: changes.add,
    noteEnded,
    acknowledgeEnded,
    saveNotes,
    remove,
    readReport,
    readLast: (profileId: string) => readLastMeal(db, profileId),
    readCount: (profileId: string) => countMeals(db, profileId),
    readPage: (profileId: string, before: Day | null) =>
      readHistoryPage(db, profileId, before),
    /** With the period before it, which Stats compares it with. */
    readPeriod: (profileId: string, period: Period) =>
      readMealsIn(db, profileId, {
        first: periodBefore(period).first,
        last: period.last,
      }),
  };
}
