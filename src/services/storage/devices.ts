import type { ConnectionState, Device } from '@/lib/device';
import type { Database } from './database';

export async function readDevice(db: Database): Promise<Device | null> {
  const [device] = await db.all<Device>(
    'SELECT id, name, firmware, batteryPct, lastConnectedAt FROM devices',
  );
  return device ?? null;
}

/** The phone keeps one sensor, so pairing replaces the last. */
export function replaceDevice(db: Database, device: Device) {
  return db.transaction([
    ['DELETE FROM devices', []],
    [
      `INSERT INTO devices (id, name, firmware, batteryPct, lastConnectedAt, state)
       VALUES (?, ?, ?, ?, ?, 'connected')`,
      [
        device.id,
        device.name,
        device.firmware,
        device.batteryPct,
        device.lastConnectedAt,
      ],
    ],
  ]);
}

export function updateDevice(
  db: Database,
  device: Device,
  state: ConnectionState,
) {
  return db.run(
    `UPDATE devices SET firmware = ?, batteryPct = ?, lastConnectedAt = ?, state = ?
     WHERE id = ?`,
    [
      device.firmware,
      device.batteryPct,
      device.lastConnectedAt,
      state,
      device.id,
    ],
  );
}

export function deleteDevice(db: Database) {
  return db.run('DELETE FROM devices');
}
