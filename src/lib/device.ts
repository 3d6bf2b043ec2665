export const BATTERY_POLL_MS = 5 * 60_000;

export type ConnectionState = 'disconnected' | 'connecting' | 'connected';

export interface Device {
  id: string;
  name: string;
  firmware: string;
  /** The last reading, or null before the first. */
  batteryPct: number | null;
  lastConnectedAt: number;
}

export function needsChargeSoon(batteryPct: number): boolean {
  return batteryPct <= 15;
}

export function isNearlyEmpty(batteryPct: number): boolean {
  return batteryPct <= 5;
}

/** One to four bars for a signal in dBm. */
export function signalBars(rssi: number | null): 1 | 2 | 3 | 4 {
  // iOS reports 127 when it could not measure the signal.
  if (rssi === null || rssi > 0 || rssi < -80) return 1;
  if (rssi < -70) return 2;
  return rssi < -60 ? 3 : 4;
}
