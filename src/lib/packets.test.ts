import { decodePacket, encodeCommand } from './packets';

const decode = (hex) =>
  decodePacket(Buffer.from(hex.replaceAll(' ', ''), 'hex').toString('base64'));

test('a chew is read little-endian', () => {
  expect(decode('01 02 01 4C 1D 00 00 00')).toEqual({
    kind: 'chew',
    seq: 258,
    raw: 7500,
  });
});

test('the reserved bytes may hold anything', () => {
  expect(decode('01 02 01 4C 1D FF AB 07')).toEqual({
    kind: 'chew',
    seq: 258,
    raw: 7500,
  });
});

test('the highest strength and seq are readable', () => {
  expect(decode('01 FF FF 10 27 00 00 00')).toEqual({
    kind: 'chew',
    seq: 65535,
    raw: 10000,
  });
});

test('a full battery is readable', () => {
  expect(decode('02 00 00 64 00 00 00 00')).toEqual({
    kind: 'battery',
    percent: 100,
  });
});

test('a status packet is valid whatever its value', () => {
  expect(decode('03 00 00 FF FF 00 00 00')).toEqual({ kind: 'status' });
});

test.each([
  ['no bytes', ''],
  ['7 bytes', '01 02 01 4C 1D 00 00'],
  ['9 bytes', '01 02 01 4C 1D 00 00 00 00'],
  ['an unknown type', '04 02 01 4C 1D 00 00 00'],
  ['a strength of 10001', '01 02 01 11 27 00 00 00'],
  ['a battery of 101', '02 00 00 65 00 00 00 00'],
])('a packet with %s is unreadable', (_, hex) => {
  expect(decode(hex)).toEqual({ kind: 'unreadable' });
});

test.each([
  ['start', '01'],
  ['stop', '02'],
  ['battery', '03'],
])('the %s command is the byte %s', (command, hex) => {
  expect(Buffer.from(encodeCommand(command), 'base64').toString('hex')).toBe(
    hex,
  );
});
