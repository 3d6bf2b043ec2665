import { isNearlyEmpty } from '@/lib/device';
import type { RadioState } from '@/services/sensor-link';
import type { SensorState } from './sensor-store';

export type SensorObstacle =
  | Exclude<RadioState, 'ready'>
  | 'unpaired'
  | 'connecting'
  | 'disconnected'
  | 'batteryUnknown'
  | 'batteryEmpty';

/** The first thing that stands between the wearer and measuring. */
export function sensorObstacle({
  device,
  radio,
  connection,
  batteryPct,
}: SensorState): SensorObstacle | null {
  if (!device) return 'unpaired';
  if (connection !== 'connected') {
    return radio === null || radio === 'ready' ? connection : radio;
  }
  if (batteryPct === null) return 'batteryUnknown';
  return isNearlyEmpty(batteryPct) ? 'batteryEmpty' : null;
}
