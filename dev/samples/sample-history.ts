import { localTime } from '@/lib/calendar';
import type { MealType } from '@/lib/meal';
import type { Services } from '@/services/services';
import type { Database } from '@/services/storage/database';
import type { Stores } from '@/store/stores';
import { nextChewGapMs } from '../simulator/chewing';
import {
  storeSampleMeals,
  type SampleChew,
  type SampleMeal,
} from './sample-meals';

const DAY_MS = 86_400_000;
const SAMPLE_DAYS = 90;

const DAILY_MEALS: {
  mealType: MealType;
  minuteOfDay: number;
  minutes: number;
  chance: number;
}[] = [
  {
    mealType: 'breakfast',
    minuteOfDay: 7 * 60 + 20,
    minutes: 12,
    chance: 0.85,
  },
  { mealType: 'lunch', minuteOfDay: 12 * 60 + 10, minutes: 19, chance: 0.8 },
  { mealType: 'snack', minuteOfDay: 15 * 60 + 15, minutes: 5, chance: 0.3 },
  { mealType: 'dinner', minuteOfDay: 18 * 60 + 30, minutes: 22, chance: 0.95 },
];

const NOTES = [
  'Apple slices were crunchy',
  'In a hurry today',
  'Soup and soft bread',
  'Ate outside',
];

function between(low: number, high: number) {
  return low + Math.random() * (high - low);
}

/** Mouthfuls of a few dozen chews, each at a strength of its own, with rests between. */
export function believableChews(
  count: number,
  usualStrength: number,
): SampleChew[] {
  const pauseAt =
    Math.random() < 0.2 ? Math.floor(count * between(0.3, 0.7)) : -1;
  let mouthful = usualStrength;
  return Array.from({ length: count }, (_, index) => {
    const newMouthful = Math.random() < 0.04;
    if (newMouthful) mouthful = usualStrength + between(-11, 11);
    const strong = Math.random() < usualStrength / 30_000;
    return {
      gapMs: nextChewGapMs() + (newMouthful ? 2500 : 0),
      strength: strong ? between(70, 88) : mouthful + between(-8, 8),
      pauseAfterMs:
        index === pauseAt ? Math.round(between(60_000, 300_000)) : 0,
    };
  });
}

/** Meals that grow a little longer and gentler over the months. */
function* monthsOfMeals(
  services: Services,
  usualStrength: number,
): Generator<SampleMeal> {
  const { utcMs, utcOffsetMinutes } = services.clock.wallTime();
  const midnight =
    utcMs - localTime(utcMs, utcOffsetMinutes).minuteOfDay * 60_000;

  for (let daysAgo = SAMPLE_DAYS; daysAgo >= 0; daysAgo -= 1) {
    const practice = 1 - daysAgo / SAMPLE_DAYS;
    for (const { mealType, minuteOfDay, minutes, chance } of DAILY_MEALS) {
      const startedAt =
        midnight -
        daysAgo * DAY_MS +
        Math.round(minuteOfDay + between(0, 35)) * 60_000;
      if (Math.random() > chance || startedAt > utcMs - 3_600_000) continue;

      const interrupted = Math.random() < 0.04;
      const length =
        minutes *
        between(0.75, 1.05) *
        (1 + practice / 4) *
        (interrupted ? 0.3 : 1);
      yield {
        id: services.newId(),
        startedAt,
        utcOffsetMinutes,
        mealType,
        status: interrupted ? 'interrupted' : 'completed',
        // Most indexes are past the end, so most meals have no note.
        note: NOTES[Math.floor(between(0, 30))],
        chews: believableChews(
          Math.round(length * 60),
          usualStrength - 6 * practice + between(-3, 3),
        ),
      };
    }
  }
}

export async function loadSampleHousehold(
  services: Services,
  db: Database,
  { household }: Stores,
) {
  const wearers = [
    { name: 'Sample parent', birthYear: 1986, usualStrength: 50 },
    { name: 'Sample child', birthYear: 2017, usualStrength: 47 },
  ];
  for (const { usualStrength, ...details } of wearers) {
    await household.add({ ...details, warningLevel: 'medium' });
    const profile = household.getState().profiles.at(-1);
    if (!profile) throw new Error('The sample profile was not stored');
    await storeSampleMeals(db, profile, monthsOfMeals(services, usualStrength));
    await household.activate(profile.id);
  }
}
