import type { Unsubscribe } from '@/lib/listeners';
import type { Command } from '@/lib/packets';

/** Whether the app can use Bluetooth, and if not, why. */
export type RadioState = 'ready' | 'off' | 'denied' | 'unsupported';

export type ScanFault = 'locationOff' | 'failed';

export interface NearbySensor {
  id: string;
  name: string;
  rssi: number | null;
}

/** The app's only way to a sensor. It holds one connection at a time. */
export interface SensorLink {
  /** Shows the system's Bluetooth prompt, if it is still to be answered. */
  askPermission: () => Promise<void>;
  readRadio: () => Promise<RadioState>;
  onRadioChange: (listener: (radio: RadioState) => void) => Unsubscribe;

  /** Reports sensors until the returned function is called. */
  scan: (
    onFound: (sensor: NearbySensor) => void,
    onFault: (fault: ScanFault) => void,
  ) => Unsubscribe;

  /** Resolves once packets are being listened for. */
  connect: (
    id: string,
    timeoutMs: number,
  ) => Promise<{ firmware: string | null }>;
  /** Ends the connection, or makes a pending `connect` reject. */
  disconnect: () => Promise<void>;
  /** One attempt. Rejects when the sensor refuses or does not answer. */
  write: (command: Command) => Promise<void>;

  /** One notification's bytes, in base64. */
  onPacket: (listener: (base64: string) => void) => Unsubscribe;
  /** Once for each lost connection, and never for our own `disconnect`. */
  onDisconnect: (listener: () => void) => Unsubscribe;
}
