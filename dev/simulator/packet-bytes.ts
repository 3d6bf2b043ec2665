import { Buffer } from 'buffer';
import { PACKET_BYTES, PACKET_TYPE } from '@/lib/packets';

/** A packet as the sensor would send it. */
export function packetBytes(
  type: keyof typeof PACKET_TYPE,
  seq: number,
  value: number,
): Buffer {
  const bytes = Buffer.alloc(PACKET_BYTES);
  bytes.writeUInt8(PACKET_TYPE[type], 0);
  bytes.writeUInt16LE(seq, 1);
  bytes.writeUInt16LE(value, 3);
  return bytes;
}
