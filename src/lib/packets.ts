import { Buffer } from 'buffer';
import { MAX_RAW_STRENGTH } from './strength';

export const PACKET_BYTES = 8;
export const PACKET_TYPE = { chew: 1, battery: 2, status: 3 } as const;

const COMMAND_BYTE = { start: 0x01, stop: 0x02, battery: 0x03 } as const;
export type Command = keyof typeof COMMAND_BYTE;

export interface ChewPacket {
  kind: 'chew';
  seq: number;
  /** Strength × 100, as the sensor sent it. */
  raw: number;
}

export type Packet =
  | ChewPacket
  | { kind: 'battery'; percent: number }
  | { kind: 'status' }
  | { kind: 'unreadable' };

/** A value out of range is unreadable: clamping it would invent a reading. */
export function decodePacket(base64: string): Packet {
  const bytes = Buffer.from(base64, 'base64');
  if (bytes.length !== PACKET_BYTES) return { kind: 'unreadable' };

  const type = bytes.readUInt8(0);
  const value = bytes.readUInt16LE(3);
  if (type === PACKET_TYPE.chew && value <= MAX_RAW_STRENGTH) {
    return { kind: 'chew', seq: bytes.readUInt16LE(1), raw: value };
  }
  if (type === PACKET_TYPE.battery && value <= 100) {
    return { kind: 'battery', percent: value };
  }
  return { kind: type === PACKET_TYPE.status ? 'status' : 'unreadable' };
}

export function encodeCommand(command: Command): string {
  return Buffer.from([COMMAND_BYTE[command]]).toString('base64');
}
