import { BleErrorCode, State } from 'react-native-ble-plx';

const bleError = (errorCode) =>
  Object.assign(new Error(`BLE error ${errorCode}`), { errorCode });

function subscribe(listeners, listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

/** A BleManager that behaves as react-native-ble-plx 3.5 does, and the radio behind it. */
export function createBleDouble() {
  const stateListeners = new Set();
  const dropListeners = new Set();
  const monitors = new Set();
  let scanListener = null;
  let pendingConnect = null;
  let discovered = false;

  const radio = {
    state: State.PoweredOn,
    connected: false,
    /** When false, a connect stays pending until `finishConnect` or `failConnect`. */
    answersConnect: true,
    firmware: '1.4.0',
    /** 'accept', 'refuse' or 'ignore'. */
    writes: 'accept',
    written: [],
    listenerCount: () => dropListeners.size + monitors.size,

    setState(state) {
      radio.state = state;
      [...stateListeners].forEach((listener) => listener(state));
    },
    advertise: (device) => scanListener?.(null, device),
    failScan: (code) => scanListener?.(bleError(code), null),
    notify: (value) =>
      monitors.forEach((listener) => listener(null, { value })),
    failMonitor: () =>
      endMonitors(BleErrorCode.CharacteristicNotifyChangeFailed),
    drop: () => endLink(BleErrorCode.DeviceDisconnected),
    failConnect: (code) => endLink(code),
    finishConnect() {
      radio.connected = true;
      pendingConnect.resolve();
      pendingConnect = null;
    },
  };

  function endMonitors(code) {
    const ended = [...monitors];
    monitors.clear();
    // iOS tells a monitor twice.
    [...ended, ...ended].forEach((listener) => listener(bleError(code), null));
  }

  /** A drop, a failed connect and our own cancel all fire the same event. */
  function endLink(code) {
    radio.connected = false;
    discovered = false;
    pendingConnect?.reject(bleError(code));
    pendingConnect = null;
    const told = [...dropListeners];
    endMonitors(code);
    told.forEach((listener) => listener(null, {}));
  }

  function requireDiscovery() {
    if (!radio.connected) throw bleError(BleErrorCode.DeviceNotConnected);
    if (!discovered) throw bleError(BleErrorCode.ServiceNotFound);
  }

  const manager = {
    onStateChange(listener, emitCurrentState) {
      if (emitCurrentState) {
        queueMicrotask(
          () => stateListeners.has(listener) && listener(radio.state),
        );
      }
      return subscribe(stateListeners, listener);
    },
    startDeviceScan: jest.fn(
      async (_uuids, _options, listener) => void (scanListener = listener),
    ),
    stopDeviceScan: async () => void (scanListener = null),

    connectToDevice: jest.fn(() => {
      if (radio.connected) endLink(BleErrorCode.OperationCancelled);
      return new Promise((resolve, reject) => {
        pendingConnect = { resolve, reject };
        if (radio.answersConnect) radio.finishConnect();
      });
    }),
    cancelDeviceConnection: jest.fn(async () => {
      if (!radio.connected && !pendingConnect)
        throw bleError(BleErrorCode.DeviceNotConnected);
      endLink(BleErrorCode.OperationCancelled);
    }),
    onDeviceDisconnected: (_id, listener) => subscribe(dropListeners, listener),

    discoverAllServicesAndCharacteristicsForDevice: jest.fn(async () => {
      discovered = radio.connected;
      requireDiscovery();
    }),
    async readCharacteristicForDevice() {
      requireDiscovery();
      if (radio.firmware === null) throw bleError(BleErrorCode.ServiceNotFound);
      return { value: Buffer.from(radio.firmware).toString('base64') };
    },
    async writeCharacteristicWithResponseForDevice(
      _id,
      _service,
      _characteristic,
      value,
    ) {
      requireDiscovery();
      radio.written.push(Buffer.from(value, 'base64')[0]);
      if (radio.writes === 'refuse')
        throw bleError(BleErrorCode.CharacteristicWriteFailed);
      if (radio.writes === 'ignore') await new Promise(() => {});
    },
    monitorCharacteristicForDevice(_id, _service, _characteristic, listener) {
      const end = (code) =>
        queueMicrotask(
          () => monitors.delete(listener) && listener(bleError(code), null),
        );
      monitors.add(listener);
      if (!discovered) end(BleErrorCode.ServiceNotFound);
      // Removing only asks the native side to cancel, so packets can still arrive.
      return { remove: () => end(BleErrorCode.OperationCancelled) };
    },
  };

  return { manager, radio };
}
