import { Mutex } from 'async-mutex';
import { Buffer } from 'buffer';
import type { BleManager, Subscription } from 'react-native-ble-plx';
import { createListeners } from '@/lib/listeners';
import { encodeCommand, type Command } from '@/lib/packets';
import { tidy } from '@/lib/typed-input';
import type { Clock } from '../clock';
import {
  CHEW_SERVICE,
  COMMAND_CHARACTERISTIC,
  DEVICE_INFO_SERVICE,
  FIRMWARE_CHARACTERISTIC,
  PACKET_CHARACTERISTIC,
} from './ble-ids';

const ANSWER_TIMEOUT_MS = 4000;
const DISCOVERY_TIMEOUT_MS = 15_000;

interface Connection {
  id: string;
  ready: boolean;
  subscriptions: Subscription[];
}

/** One connection at a time. Callbacks of an earlier one are ignored. */
export function createBleConnection(manager: () => BleManager, clock: Clock) {
  const packets = createListeners<string>();
  const drops = createListeners();
  const attempts = new Mutex();
  let current: Connection | null = null;
  let closing: Promise<void> = Promise.resolve();

  /** iOS puts no time limit on a call that the sensor never answers. */
  function within<Value>(ms: number, call: Promise<Value>): Promise<Value> {
    return new Promise((resolve, reject) => {
      const cancel = clock.after(ms, () =>
        reject(new Error('The sensor did not answer')),
      );
      call.finally(cancel).then(resolve, reject);
    });
  }

  async function release(id: string) {
    // It rejects when the link is already down, which is what we want.
    await within(ANSWER_TIMEOUT_MS, manager().cancelDeviceConnection(id)).catch(
      () => undefined,
    );
  }

  function disconnect() {
    const connection = current;
    current = null;
    if (connection) {
      connection.subscriptions.forEach((subscription) => subscription.remove());
      closing = release(connection.id);
    }
    return closing;
  }

  /** One drop reaches us up to three times: from the device and the monitor. */
  function lose(connection: Connection | null) {
    if (!connection || connection !== current) return;
    void disconnect();
    if (connection.ready) drops.tell();
  }

  async function readFirmware(id: string) {
    const read = manager().readCharacteristicForDevice(
      id,
      DEVICE_INFO_SERVICE,
      FIRMWARE_CHARACTERISTIC,
    );
    // A sensor without this service still works.
    const answer = await within(ANSWER_TIMEOUT_MS, read).catch(() => null);
    const text = Buffer.from(answer?.value ?? '', 'base64').toString();
    return tidy(text) || null;
  }

  function listen(connection: Connection) {
    return manager().monitorCharacteristicForDevice(
      connection.id,
      CHEW_SERVICE,
      PACKET_CHARACTERISTIC,
      (error, characteristic) => {
        if (error) lose(connection);
        else if (connection === current)
          packets.tell(characteristic?.value ?? '');
      },
    );
  }

  async function establish(connection: Connection, timeout: number) {
    const { id, subscriptions } = connection;
    const stopIfClosed = () => {
      if (connection !== current) throw new Error('The connection was closed');
    };

    await closing;
    stopIfClosed();
    await manager().connectToDevice(id, { timeout });
    stopIfClosed();
    subscriptions.push(
      manager().onDeviceDisconnected(id, () => lose(connection)),
    );
    await within(
      DISCOVERY_TIMEOUT_MS,
      manager().discoverAllServicesAndCharacteristicsForDevice(id),
    );
    const firmware = await readFirmware(id);
    stopIfClosed();
    subscriptions.push(listen(connection));
    connection.ready = true;
    return { firmware };
  }

  function connect(id: string, timeoutMs: number) {
    void disconnect();
    const connection: Connection = { id, ready: false, subscriptions: [] };
    current = connection;
    return attempts.runExclusive(async () => {
      try {
        return await establish(connection, timeoutMs);
      } catch (error) {
        // A connect can still succeed after it was cancelled, so release again.
        await (connection === current ? disconnect() : release(id));
        throw error;
      }
    });
  }

  async function write(command: Command) {
    if (!current?.ready) throw new Error('No sensor is connected');
    await within(
      ANSWER_TIMEOUT_MS,
      manager().writeCharacteristicWithResponseForDevice(
        current.id,
        CHEW_SERVICE,
        COMMAND_CHARACTERISTIC,
        encodeCommand(command),
      ),
    );
  }

  return {
    connect,
    disconnect,
    write,
    onPacket: packets.add,
    onDisconnect: drops.add,
    noteRadioLost: () => lose(current),
  };
}
