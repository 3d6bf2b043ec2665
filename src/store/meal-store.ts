import { createStore } from 'zustand/vanilla';
import { isNearlyEmpty, type Device } from '@/lib/device';
import { createRepeatFilter } from '@/lib/duplicates';
import * as rules from '@/lib/live-meal';
import type { Ending, LiveMeal } from '@/lib/live-meal';
import { mealOutcome, mealTermsOf } from '@/lib/meal';
import { isPaused } from '@/lib/meal-time';
import type { ChewPacket, Packet } from '@/lib/packets';
import type { Profile } from '@/lib/profile';
import type { Services } from '@/services/services';
import type { AlertStore } from './alert-store';
import { createDeadline } from './deadline';
import type { MealLock } from './meal-lock';
import type { MealRecorder } from './meal-recorder';
import { sensorObstacle } from './sensor-obstacle';
import type { SensorStore } from './sensor-store';

/** Well under a second, so that the shown seconds step evenly. */
const TICK_MS = 250;

interface MealState {
  meal: LiveMeal | null;
  starting: boolean;
  startFailed: boolean;
  plateConfirmed: boolean;
}

interface MealStoreParts {
  services: Services;
  sensor: SensorStore;
  recorder: MealRecorder;
  alerts: AlertStore;
  lock: MealLock;
}

export type MealStore = ReturnType<typeof createMealStore>;

export function isMealRunning({ meal, starting }: MealState) {
  return starting || meal !== null;
}

/** The running meal: feeds packets, taps and time to the rules in lib. */
export function createMealStore({
  services,
  sensor,
  recorder,
  alerts,
  lock,
}: MealStoreParts) {
  const { clock } = services;
  const store = createStore<MealState>(() => ({
    meal: null,
    starting: false,
    startFailed: false,
    plateConfirmed: false,
  }));
  const { getState: get, setState: set } = store;
  const tick = createDeadline(services, onTick);

  let beganAt = 0;
  let repeats = createRepeatFilter();
  /** Packets that beat the sensor's answer to our start command. */
  let early: Packet[] = [];

  async function start(profile: Profile) {
    const { device } = sensor.getState();
    if (isMealRunning(get())) return;
    if (!device || sensorObstacle(sensor.getState())) return;
    if (!lock.takeFor(profile.id)) return;

    set({ starting: true, startFailed: false });
    if (await sensor.startChews()) {
      begin(profile, device);
    } else {
      // This also sends a stop: an unanswered start may have taken effect.
      letGo();
      set({ starting: false, startFailed: true });
    }
  }

  function begin(profile: Profile, device: Device) {
    const { utcMs, utcOffsetMinutes } = clock.wallTime();
    const meal = rules.beginMeal({
      id: services.newId(),
      deviceId: device.id,
      startedAt: utcMs,
      utcOffsetMinutes,
      plateConfirmed: get().plateConfirmed,
      ...mealTermsOf(profile),
    });
    beganAt = clock.now();
    repeats = createRepeatFilter();
    recorder.recordStart(meal);
    set({ meal, starting: false });
    tick.setIn(TICK_MS);
    followLink();
  }

  function letGo() {
    sensor.stopChews();
    lock.release();
    early = [];
    tick.clear();
  }

  function finish(meal: LiveMeal, { cause, t }: Ending) {
    const { setup, pauses, tally } = meal;
    const status = cause === 'linkLost' ? 'interrupted' : 'completed';
    recorder.recordEnd(
      setup,
      mealOutcome({ ...setup, pauses, tally }, status, t),
      cause,
    );
    set({ meal: null, plateConfirmed: false });
    alerts.clear();
    if (status === 'interrupted') alerts.raiseInterruption();
    letGo();
  }

  /** The meal as it stands now, unless a deadline has ended it meanwhile. */
  function settle(): LiveMeal | null {
    const { meal: before } = get();
    if (!before) return null;
    const meal = { ...before, t: clock.now() - beganAt };
    const ending = rules.dueEnding(meal);
    if (ending) finish(meal, ending);
    return ending ? null : meal;
  }

  function apply(rule: (meal: LiveMeal) => LiveMeal) {
    const settled = settle();
    if (!settled) return;
    const meal = rule(settled);
    recorder.recordProgressIfDue(meal);
    set({ meal });
  }

  function onTick() {
    tick.setIn(TICK_MS);
    apply((meal) => meal);
  }

  function takeChew(meal: LiveMeal, packet: ChewPacket): LiveMeal {
    // A chew in a pause is remembered too, or its repeat would count afterwards.
    if (!repeats.admit(packet) || isPaused(meal.pauses)) return meal;
    const { next, chew } = rules.countChew(meal, packet.raw);
    recorder.recordChew(meal.setup, chew);
    if (chew.warned) alerts.raise('strongChew');
    return next;
  }

  function takeBattery(meal: LiveMeal, percent: number): LiveMeal {
    if (meal.batteryWarned || !isNearlyEmpty(percent)) return meal;
    alerts.raise('lowBattery');
    return { ...meal, batteryWarned: true };
  }

  function takePacket(packet: Packet) {
    apply((before) => {
      const meal = rules.noteReadability(before, packet.kind !== 'unreadable');
      if (packet.kind === 'chew') return takeChew(meal, packet);
      if (packet.kind === 'battery') return takeBattery(meal, packet.percent);
      return meal;
    });
  }

  function followLink() {
    if (sensor.getState().connection !== 'connected') {
      return apply(rules.loseLink);
    }
    apply(rules.regainLink);
    early.splice(0).forEach(takePacket);
  }

  function end() {
    const meal = settle();
    if (meal) finish(meal, { cause: 'wearer', t: meal.t });
  }

  function acceptIdleEnd() {
    const meal = settle();
    if (meal && rules.offersIdleEnd(meal)) finish(meal, rules.idleEnding(meal));
  }

  sensor.onPacket((packet) => {
    const { meal, starting } = get();
    const reconnecting =
      meal && meal.linkLostAt !== null && !meal.pausedByWearer;
    if (starting || reconnecting) early.push(packet);
    else takePacket(packet);
  });

  sensor.onLinkEnded(() => {
    early = [];
    repeats.noteNewConnection();
  });

  sensor.subscribe(({ connection }, previous) => {
    if (get().meal && connection !== previous.connection) followLink();
  });

  return {
    ...store,
    start,
    end,
    pause: () => apply(rules.pauseMeal),
    resume: () => apply(rules.resumeMeal),
    acceptIdleEnd,
    declineIdleEnd: () => apply(rules.declineIdleEnd),
    confirmPlate: (plateConfirmed: boolean) => set({ plateConfirmed }),
    noteNewWearer: () => set({ plateConfirmed: false, startFailed: false }),
  };
}
