import type { Buffer } from 'buffer';
import { createStore } from 'zustand/vanilla';
import { createListeners } from '@/lib/listeners';
import type { Command } from '@/lib/packets';
import { RAW_PER_POINT } from '@/lib/strength';
import type { Clock } from '@/services/clock';
import type { RadioState, SensorLink } from '@/services/sensor-link';
import { nextChewGapMs, nextChewStrength } from './chewing';
import { packetBytes } from './packet-bytes';

export const NEAR_SENSOR = {
  id: 'sim-4f2a',
  name: 'Chew sensor 4F2A',
  rssi: -48,
};
const FAR_SENSOR = { id: 'sim-91c7', name: 'Chew sensor 91C7', rssi: -86 };

interface SimulatorSettings {
  chewsByItself: boolean;
  inRange: boolean;
  refusesWrites: boolean;
  radio: RadioState;
  batteryPct: number;
}

export type Simulator = ReturnType<typeof createSimulator>;

function createAppListeners() {
  return {
    packets: createListeners<string>(),
    drops: createListeners(),
    radio: createListeners<RadioState>(),
  };
}

/** A sensor and the phone's radio. Change its settings with `setState`. */
export function createSimulator(clock: Clock, { chewsByItself = false } = {}) {
  const settings = createStore<SimulatorSettings>(() => ({
    chewsByItself,
    inRange: true,
    refusesWrites: false,
    radio: 'ready',
    batteryPct: 82,
  }));
  const get = settings.getState;
  const isReachable = () => get().inRange && get().radio === 'ready';

  let app = createAppListeners();
  let connected = false;
  let answerConnect: ((reached: boolean) => void) | null = null;
  /** Set while the app has asked for chews. */
  let cancelNextChew: (() => void) | null = null;
  let nextSeq = 0;
  let lastPacket: Buffer | null = null;

  function sendBytes(bytes: Buffer) {
    if (connected) app.packets.tell(bytes.toString('base64'));
  }

  function sendChew(strength: number) {
    if (!cancelNextChew) return;
    lastPacket = packetBytes(
      'chew',
      nextSeq,
      Math.round(strength * RAW_PER_POINT),
    );
    nextSeq = (nextSeq + 1) % 0x10000;
    sendBytes(lastPacket);
  }

  function sendBattery() {
    sendBytes(packetBytes('battery', 0, get().batteryPct));
  }

  function keepChewing() {
    cancelNextChew = clock.after(nextChewGapMs(), () => {
      keepChewing();
      if (get().chewsByItself) sendChew(nextChewStrength());
    });
  }

  function stopChewing() {
    cancelNextChew?.();
    cancelNextChew = null;
  }

  function closeLink() {
    connected = false;
    stopChewing();
  }

  function dropLink() {
    if (!connected) return;
    closeLink();
    app.drops.tell();
  }

  function obey(command: Command) {
    if (command === 'battery') return sendBattery();
    stopChewing();
    if (command === 'start') keepChewing();
  }

  const link: SensorLink = {
    askPermission: () => Promise.resolve(),
    readRadio: () => Promise.resolve(get().radio),
    onRadioChange: (listener) => app.radio.add(listener),
    onPacket: (listener) => app.packets.add(listener),
    onDisconnect: (listener) => app.drops.add(listener),

    scan: (onFound) =>
      clock.after(800, () => {
        if (isReachable()) [NEAR_SENSOR, FAR_SENSOR].forEach(onFound);
      }),

    // Like a real one, it stays pending until the sensor is in range.
    connect: (_id, timeoutMs) =>
      new Promise((resolve, reject) => {
        const cancelTimeout = clock.after(timeoutMs, () =>
          answerConnect?.(false),
        );
        answerConnect = (reached) => {
          cancelTimeout();
          answerConnect = null;
          connected = reached;
          if (reached) resolve({ firmware: '1.4.0' });
          else reject(new Error('The simulated sensor was not reached'));
        };
        if (isReachable()) answerConnect(true);
      }),

    disconnect() {
      answerConnect?.(false);
      closeLink();
      return Promise.resolve();
    },

    write(command) {
      if (!connected || get().refusesWrites) {
        return Promise.reject(new Error('The simulated sensor refused'));
      }
      obey(command);
      return Promise.resolve();
    },
  };

  settings.subscribe(({ radio, batteryPct }, previous) => {
    if (isReachable()) answerConnect?.(true);
    else dropLink();
    if (radio !== 'ready') answerConnect?.(false);
    if (radio !== previous.radio) app.radio.tell(radio);
    if (batteryPct !== previous.batteryPct) sendBattery();
  });

  return {
    ...settings,
    link,
    sendBytes,
    sendChew,

    sendChews(count: number, strength: number) {
      for (let sent = 0; sent < count; sent += 1) sendChew(strength);
    },

    repeatLastChew: () => {
      if (lastPacket) sendBytes(lastPacket);
    },

    restart: () => {
      nextSeq = 0;
      lastPacket = null;
      dropLink();
    },

    /** The app's process died, and its connection with it. */
    loseApp() {
      app = createAppListeners();
      answerConnect = null;
      closeLink();
    },
  };
}
