import { createStore } from 'zustand/vanilla';
import type { Unsubscribe } from '@/lib/listeners';
import type { NearbySensor, ScanFault } from '@/services/sensor-link';
import type { Services } from '@/services/services';
import { createDeadline } from './deadline';
import type { MealLock } from './meal-lock';
import type { PairingFault, SensorStore } from './sensor-store';

export const SCAN_SECONDS = 15;

interface PairingState {
  scan: 'waiting' | 'running' | 'finished';
  secondsLeft: number;
  /** In the order found, so that a row never moves under a finger. */
  nearby: NearbySensor[];
  connectingTo: string | null;
  fault: ScanFault | PairingFault | null;
}

const FRESH: PairingState = {
  scan: 'waiting',
  secondsLeft: SCAN_SECONDS,
  nearby: [],
  connectingTo: null,
  fault: null,
};

/** Finding a sensor, choosing it, and forgetting it. */
export function createPairingStore(
  services: Services,
  sensor: SensorStore,
  lock: MealLock,
) {
  const { link, clock, presence } = services;
  const store = createStore<PairingState>(() => FRESH);
  const { getState: get, setState: set } = store;
  const tick = createDeadline(services, countDown);
  let onScreen = false;
  let scanEnd = 0;
  let stopListening: Unsubscribe | null = null;

  function stopScan(scan: 'waiting' | 'finished') {
    stopListening?.();
    stopListening = null;
    tick.clear();
    set({ scan });
  }

  function countDown() {
    const msLeft = scanEnd - clock.now();
    if (msLeft <= 0) return stopScan('finished');
    set({ secondsLeft: Math.ceil(msLeft / 1000) });
    tick.setIn(Math.min(msLeft, 1000));
  }

  function noteFound(found: NearbySensor) {
    const byId = new Map(get().nearby.map((known) => [known.id, known]));
    set({ nearby: [...byId.set(found.id, found).values()] });
  }

  function noteFault(fault: ScanFault) {
    stopScan('finished');
    set({ fault });
  }

  async function scan() {
    const radio = await sensor.refreshRadio();
    const busy = get().scan === 'running' || get().connectingTo !== null;
    if (!onScreen || busy || radio !== 'ready') return;

    set({ ...FRESH, scan: 'running' });
    scanEnd = clock.now() + SCAN_SECONDS * 1000;
    countDown();
    stopListening = link.scan(noteFound, noteFault);
  }

  async function open() {
    onScreen = true;
    set({ ...FRESH, connectingTo: get().connectingTo });
    await link.askPermission();
    await scan();
  }

  function close() {
    onScreen = false;
    stopScan('waiting');
  }

  async function choose(chosen: NearbySensor) {
    if (get().connectingTo !== null) return;
    stopScan('finished');
    set({ connectingTo: chosen.id, fault: null });
    const fault = await sensor.pair(chosen);
    set({ connectingTo: null, fault });
  }

  link.onRadioChange((radio) => {
    if (radio !== 'ready') stopScan('waiting');
    else if (onScreen && get().scan === 'waiting') void scan();
  });

  // Permission may have been given in the system's settings meanwhile.
  presence.onChange((inFront) => {
    if (inFront && onScreen && get().scan === 'waiting') void scan();
  });

  return {
    ...store,
    open,
    close,
    scan,
    choose: (chosen: NearbySensor) => lock.betweenMeals(() => choose(chosen)),
    forget: () => lock.betweenMeals(sensor.forget),
  };
}
