import {
  BleErrorCode,
  ScanMode,
  State,
  type BleError,
  type BleManager,
  type Device,
} from 'react-native-ble-plx';
import { createListeners } from '@/lib/listeners';
import type { Clock } from '../clock';
import type { RadioState, SensorLink } from '../sensor-link';
import { createBleConnection } from './ble-connection';
import { CHEW_SERVICE } from './ble-ids';
import type { BluetoothPermission } from './bluetooth-permission';

// Unknown and Resetting are left out: both pass, and another state follows.
const RADIO_STATES: Partial<Record<State, RadioState>> = {
  [State.PoweredOn]: 'ready',
  [State.PoweredOff]: 'off',
  [State.Unauthorized]: 'denied',
  [State.Unsupported]: 'unsupported',
};

interface BleParts {
  createManager: () => BleManager;
  permission: BluetoothPermission;
  clock: Clock;
}

export function createBleSensorLink({
  createManager,
  permission,
  clock,
}: BleParts): SensorLink {
  const radioChanges = createListeners<RadioState>();
  const { noteRadioLost, ...connection } = createBleConnection(manager, clock);
  let created: BleManager | null = null;

  /** Made on first use, because making it shows iOS's Bluetooth prompt. */
  function manager(): BleManager {
    if (!created) {
      created = createManager();
      created.onStateChange(onAdapterChange);
    }
    return created;
  }

  function onAdapterChange(state: State) {
    // Switching Bluetooth off ends a link without always reporting a drop.
    if (state !== State.PoweredOn) noteRadioLost();
    void readRadio().then(radioChanges.tell);
  }

  async function readRadio(): Promise<RadioState> {
    // Android's adapter never reports Unauthorized.
    if (!(await permission.isGranted())) return 'denied';
    return new Promise((resolve) => {
      const subscription = manager().onStateChange((state) => {
        const radio = RADIO_STATES[state];
        if (!radio) return;
        subscription.remove();
        resolve(radio);
      }, true);
    });
  }

  const scan: SensorLink['scan'] = (onFound, onFault) => {
    function report(error: BleError | null, device?: Device | null) {
      if (error) {
        const locationOff =
          error.errorCode === BleErrorCode.LocationServicesDisabled;
        onFault(locationOff ? 'locationOff' : 'failed');
      } else if (device) {
        const name = device.localName ?? device.name ?? 'Chew sensor';
        onFound({ id: device.id, name, rssi: device.rssi });
      }
    }
    manager()
      .startDeviceScan(
        [CHEW_SERVICE],
        { scanMode: ScanMode.LowLatency },
        report,
      )
      .catch(report);
    // The listener is gone at once, even if the adapter then refuses to stop.
    return () =>
      void manager()
        .stopDeviceScan()
        .catch(() => undefined);
  };

  return {
    ...connection,
    askPermission: permission.ask,
    readRadio,
    onRadioChange: radioChanges.add,
    scan,
  };
}
