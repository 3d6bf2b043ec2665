import { createStore } from 'zustand/vanilla';
import { createRepeatFilter } from '@/lib/duplicates';
import { judgeCheck, type CheckVerdict } from '@/lib/sensor-check';
import { SIGNAL_LIMITS } from '@/lib/signal-limits';
import type { Services } from '@/services/services';
import { createDeadline } from './deadline';
import { isMealRunning, type MealStore } from './meal-store';
import type { SensorStore } from './sensor-store';

type CheckResult = CheckVerdict | { kind: 'linkLost' | 'refused' };

interface CheckState {
  listening: boolean;
  raws: number[];
  result: CheckResult | null;
}

/** The sensor check: listens to ten chews, and neither stores nor warns. */
export function createCheckStore(
  services: Services,
  sensor: SensorStore,
  live: MealStore,
) {
  const store = createStore<CheckState>(() => ({
    listening: false,
    raws: [],
    result: null,
  }));
  const { getState: get, setState: set } = store;
  const timeUp = createDeadline(services, () => stop(judgeCheck(get().raws)));
  let repeats = createRepeatFilter();

  function stop(result: CheckResult | null) {
    if (!get().listening) return;
    timeUp.clear();
    sensor.stopChews();
    set({ listening: false, result });
  }

  async function start() {
    if (get().listening || isMealRunning(live.getState())) return;
    if (sensor.getState().connection !== 'connected') {
      return set({ raws: [], result: { kind: 'linkLost' } });
    }
    repeats = createRepeatFilter();
    set({ listening: true, raws: [], result: null });
    timeUp.setIn(SIGNAL_LIMITS.check.withinMs);
    if (!(await sensor.startChews())) stop({ kind: 'refused' });
  }

  function leave() {
    stop(null);
    set({ raws: [], result: null });
  }

  sensor.onPacket((packet) => {
    timeUp.settle();
    if (!get().listening || packet.kind !== 'chew') return;
    if (!repeats.admit(packet)) return;
    const raws = [...get().raws, packet.raw];
    set({ raws });
    if (raws.length === SIGNAL_LIMITS.check.chews) stop(judgeCheck(raws));
  });

  sensor.subscribe(({ connection }) => {
    if (connection !== 'connected') stop({ kind: 'linkLost' });
  });

  // The check gives way before the meal sends its own start command.
  live.subscribe(({ starting }) => {
    if (starting) leave();
  });

  return { ...store, start, leave };
}
