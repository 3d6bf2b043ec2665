import { BleErrorCode, ScanMode, State } from 'react-native-ble-plx';
import { packetBytes } from '../../../dev/simulator/packet-bytes';
import { settle } from '../../../dev/virtual/virtual-clock';
import {
  createVirtualPhone,
  setUpWearer,
} from '../../../dev/virtual/virtual-phone';
import { createBleDouble } from '../../../test/ble-double';
import { CHEW_SERVICE } from './ble-ids';
import { createBleSensorLink } from './ble-sensor-link';

let phone, manager, radio, createManager, permission, link, onPacket, onDrop;

beforeEach(async () => {
  phone = await createVirtualPhone();
  ({ manager, radio } = createBleDouble());
  createManager = jest.fn(() => manager);
  permission = { ask: async () => {}, isGranted: async () => true };
  link = createBleSensorLink({ createManager, permission, clock: phone.clock });
  link.onPacket((onPacket = jest.fn()));
  link.onDisconnect((onDrop = jest.fn()));
});

const connect = () => link.connect('sensor', 60_000);
const outcomeOf = (promise) =>
  promise.then(
    () => 'resolved',
    () => 'rejected',
  );

describe('the radio', () => {
  test.each([
    [State.PoweredOn, 'ready'],
    [State.PoweredOff, 'off'],
    [State.Unauthorized, 'denied'],
    [State.Unsupported, 'unsupported'],
  ])('going from Unknown to %s reads as %s', async (state, reading) => {
    radio.state = State.Unknown;
    const answer = link.readRadio();
    await settle();
    radio.setState(state);

    expect(await answer).toBe(reading);
  });

  test('reads as denied without Android’s permission, though the adapter is on', async () => {
    permission.isGranted = async () => false;

    expect(await link.readRadio()).toBe('denied');
  });

  test('reports being switched off', async () => {
    const onChange = jest.fn();
    link.onRadioChange(onChange);
    await link.readRadio();
    radio.setState(State.PoweredOff);
    await settle();

    expect(onChange.mock.calls).toEqual([['off']]);
  });
});

describe('a scan', () => {
  test('looks for our service at low latency', () => {
    link.scan(jest.fn(), jest.fn());

    expect(manager.startDeviceScan).toHaveBeenCalledWith(
      [CHEW_SERVICE],
      { scanMode: ScanMode.LowLatency },
      expect.any(Function),
    );
  });

  test('prefers the advertised name to the cached one', () => {
    const onFound = jest.fn();
    link.scan(onFound, jest.fn());
    radio.advertise({
      id: 'a',
      name: 'Old name',
      localName: 'New name',
      rssi: -50,
    });

    expect(onFound.mock.calls).toEqual([
      [{ id: 'a', name: 'New name', rssi: -50 }],
    ]);
  });

  test('reports nothing once it is stopped', () => {
    const onFound = jest.fn();
    link.scan(onFound, jest.fn())();
    radio.advertise({ id: 'a', name: 'Late', rssi: -50 });

    expect(onFound).not.toHaveBeenCalled();
  });

  test.each([
    [BleErrorCode.LocationServicesDisabled, 'locationOff'],
    [BleErrorCode.ScanStartFailed, 'failed'],
  ])('reports error %i as %s', (code, fault) => {
    const onFault = jest.fn();
    link.scan(jest.fn(), onFault);
    radio.failScan(code);

    expect(onFault.mock.calls).toEqual([[fault]]);
  });
});

describe('connecting', () => {
  test('passes its timeout on', async () => {
    await connect();

    expect(manager.connectToDevice).toHaveBeenCalledWith('sensor', {
      timeout: 60_000,
    });
  });

  test.each([
    ['2.0.1\0\0', '2.0.1'],
    [null, null],
  ])('reads the firmware %j as %j', async (sent, firmware) => {
    radio.firmware = sent;

    expect(await connect()).toEqual({ firmware });
  });

  test.each([BleErrorCode.DeviceDisconnected, BleErrorCode.OperationCancelled])(
    'that fails with code %i rejects, and is no drop',
    async (code) => {
      radio.answersConnect = false;
      const outcome = outcomeOf(connect());
      await settle();
      radio.failConnect(code);

      expect(await outcome).toBe('rejected');
      expect(onDrop).not.toHaveBeenCalled();
    },
  );

  test('that succeeds after it was cancelled is closed again', async () => {
    radio.answersConnect = false;
    const outcome = outcomeOf(connect());
    await settle();
    manager.cancelDeviceConnection.mockRejectedValueOnce(
      new Error('too early'),
    );
    await link.disconnect();
    radio.finishConnect();

    expect(await outcome).toBe('rejected');
    expect(radio.connected).toBe(false);
  });

  test('gives up, and lets go, when discovery never ends', async () => {
    manager.discoverAllServicesAndCharacteristicsForDevice.mockReturnValue(
      new Promise(() => {}),
    );
    const outcome = outcomeOf(connect());
    await phone.clock.advance(15_000);

    expect(await outcome).toBe('rejected');
    expect(radio.connected).toBe(false);
  });
});

describe('a connection', () => {
  beforeEach(connect);

  test('that we close ourselves is no drop', async () => {
    await link.disconnect();
    await settle();

    expect(radio.connected).toBe(false);
    expect(onDrop).not.toHaveBeenCalled();
  });

  test('that is closed passes on no late packet', () => {
    manager.cancelDeviceConnection.mockReturnValueOnce(new Promise(() => {}));
    link.disconnect();
    radio.notify('late');

    expect(onPacket).not.toHaveBeenCalled();
  });

  test.each([
    ['the sensor goes away', () => radio.drop()],
    ['its monitor fails', () => radio.failMonitor()],
    ['Bluetooth is switched off', () => radio.setState(State.PoweredOff)],
  ])('is reported lost once when %s', async (_, lose) => {
    lose();
    await settle();

    expect(onDrop).toHaveBeenCalledTimes(1);
    expect(radio.connected).toBe(false);
  });

  test('after 10 reconnects handles one packet once, and reports one drop once', async () => {
    for (let round = 0; round < 10; round += 1) {
      radio.drop();
      await connect();
    }
    onDrop.mockClear();
    radio.notify('packet');
    radio.drop();
    await settle();

    expect(onPacket.mock.calls).toEqual([['packet']]);
    expect(onDrop).toHaveBeenCalledTimes(1);
    expect(radio.listenerCount()).toBe(0);
  });
});

describe('under the real stores', () => {
  let app;
  const notify = (...packet) =>
    radio.notify(packetBytes(...packet).toString('base64'));

  beforeEach(async () => {
    phone.services.link = link;
    app = await phone.launch();
  });

  async function pair() {
    const profile = await setUpWearer(app);
    notify('battery', 0, 80);
    return profile;
  }

  test('a first launch makes no manager, so iOS does not prompt before onboarding', () => {
    expect(createManager).not.toHaveBeenCalled();
  });

  test('a sensor without firmware is paired as "Unknown"', async () => {
    radio.firmware = null;
    await pair();
    await settle();

    expect(
      phone.disk.query('SELECT firmware, batteryPct FROM devices'),
    ).toEqual([{ firmware: 'Unknown', batteryPct: 80 }]);
  });

  test('a meal is counted across a drop, with the sensor started again', async () => {
    await app.live.start(await pair());
    notify('chew', 1, 4000);
    radio.drop();
    await settle();
    notify('chew', 2, 5000);
    app.live.end();
    await settle();

    expect(radio.written).toEqual([0x03, 0x01, 0x01, 0x03, 0x02]);
    expect(phone.disk.query('SELECT totalChews FROM meals')).toEqual([
      { totalChews: 2 },
    ]);
  });

  test.each(['refuse', 'ignore'])(
    'a start that the sensor would %s is retried once, then reported and taken back',
    async (writes) => {
      const profile = await pair();
      radio.writes = writes;
      app.live.start(profile);
      await phone.clock.advance(20_000);

      expect(radio.written).toEqual([0x03, 0x01, 0x01, 0x02, 0x02]);
      expect(app.live.getState().startFailed).toBe(true);
    },
  );
});
