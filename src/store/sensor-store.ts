import { createStore } from 'zustand/vanilla';
import {
  BATTERY_POLL_MS,
  type ConnectionState,
  type Device,
} from '@/lib/device';
import { createListeners } from '@/lib/listeners';
import { decodePacket, type Command, type Packet } from '@/lib/packets';
import type { NearbySensor, RadioState } from '@/services/sensor-link';
import type { Services } from '@/services/services';
import type { Database } from '@/services/storage/database';
import {
  deleteDevice,
  replaceDevice,
  updateDevice,
} from '@/services/storage/devices';
import { createDeadline } from './deadline';
import { CONNECT_TIMEOUT_MS, createReconnector } from './reconnector';
import { createSensorCommands } from './sensor-commands';

export interface SensorState {
  device: Device | null;
  connection: ConnectionState;
  /** Null until Bluetooth is first needed: on iOS, even looking shows a prompt. */
  radio: RadioState | null;
  /** Read on this connection, unlike `device.batteryPct`. */
  batteryPct: number | null;
  /** The last command, if the sensor refused it twice. */
  refused: Command | null;
}

export type PairingFault = 'unreachable' | 'notSaved';
export type SensorStore = ReturnType<typeof createSensorStore>;

/** The saved sensor and our connection to it. */
export function createSensorStore(
  services: Services,
  db: Database,
  saved: Device | null,
) {
  const { link, clock, presence } = services;
  const store = createStore<SensorState>(() => ({
    device: saved,
    connection: saved ? 'connecting' : 'disconnected',
    radio: null,
    batteryPct: null,
    refused: null,
  }));
  const { getState: get, setState: set } = store;
  const isConnected = () => get().connection === 'connected';

  const packets = createListeners<Packet>();
  const linkEnds = createListeners();
  const reconnector = createReconnector(services, reconnectOnce);
  const batteryPoll = createDeadline(services, askBattery);
  const commands = createSensorCommands(link, (refused) => {
    // Without a link every command fails, and the lost link is the news.
    if (isConnected()) set({ refused });
  });
  let pairing = false;
  /** Counts lost and closed links, so an attempt can tell it was overtaken. */
  let linksEnded = 0;

  function askBattery() {
    batteryPoll.setIn(BATTERY_POLL_MS);
    void commands.askBattery();
  }

  async function refreshRadio() {
    const radio = await link.readRadio();
    set({ radio });
    return radio;
  }

  async function connect(
    sensor: Pick<Device, 'id' | 'name' | 'batteryPct'>,
    timeoutMs: number,
  ): Promise<Device> {
    const { firmware } = await link.connect(sensor.id, timeoutMs);
    const lastConnectedAt = clock.wallTime().utcMs;
    return { ...sensor, firmware: firmware ?? 'Unknown', lastConnectedAt };
  }

  function becomeConnected(device: Device) {
    set({ device, connection: 'connected' });
    askBattery();
  }

  function noteLinkEnded(connection: 'connecting' | 'disconnected') {
    linksEnded += 1;
    linkEnds.tell();
    batteryPoll.clear();
    set({ connection, batteryPct: null, refused: null });
  }

  function hangUp() {
    noteLinkEnded('disconnected');
    return link.disconnect();
  }

  async function reconnectOnce(timeoutMs: number): Promise<'done' | 'failed'> {
    const { device } = get();
    if (!device || pairing || isConnected()) return 'done';

    const before = linksEnded;
    const overtaken = () => linksEnded !== before;
    const radio = await refreshRadio();
    if (radio === 'ready' && !overtaken()) {
      const reached = await connect(device, timeoutMs).catch(() => null);
      if (reached && (await commands.catchUp()) && !overtaken()) {
        becomeConnected(reached);
        return 'done';
      }
    }
    if (!overtaken()) await hangUp();
    // With Bluetooth unusable, its coming back starts the next attempt.
    return radio === 'ready' ? 'failed' : 'done';
  }

  async function connectAndSave({
    id,
    name,
  }: NearbySensor): Promise<PairingFault | null> {
    const before = linksEnded;
    const device = await connect(
      { id, name, batteryPct: null },
      CONNECT_TIMEOUT_MS,
    ).catch(() => null);
    if (!device) return 'unreachable';
    try {
      await replaceDevice(db, device);
    } catch {
      await hangUp();
      return 'notSaved';
    }
    if (linksEnded === before) becomeConnected(device);
    else set({ device });
    return null;
  }

  async function pair(sensor: NearbySensor) {
    pairing = true;
    await hangUp();
    const fault = await connectAndSave(sensor);
    pairing = false;
    reconnector.start();
    return fault;
  }

  async function forget() {
    await deleteDevice(db);
    set({ device: null });
    await hangUp();
  }

  link.onPacket((base64) => {
    const packet = decodePacket(base64);
    const { device } = get();
    if (packet.kind === 'battery' && device && isConnected()) {
      const batteryPct = packet.percent;
      set({ batteryPct, device: { ...device, batteryPct } });
    }
    packets.tell(packet);
    batteryPoll.settle();
  });

  link.onDisconnect(() => {
    const wasConnected = isConnected();
    noteLinkEnded(wasConnected ? 'connecting' : 'disconnected');
    if (wasConnected) reconnector.startAfterDrop();
  });

  link.onRadioChange((radio) => {
    set({ radio });
    reconnector.start();
  });

  presence.onChange((inFront) => {
    if (inFront) reconnector.start();
  });

  store.subscribe(({ device, connection }, previous) => {
    if (!device) return;
    if (device === previous.device && connection === previous.connection)
      return;
    // The next reading rewrites the whole row, so a failure here loses nothing.
    updateDevice(db, device, connection).catch(() => undefined);
  });

  reconnector.start();

  return {
    ...store,
    pair,
    forget,
    refreshRadio,
    askBattery,
    startChews: commands.start,
    stopChews: () => void commands.stop(),
    onPacket: packets.add,
    /** Also for a link that never got as far as `connected`. */
    onLinkEnded: linkEnds.add,
  };
}
