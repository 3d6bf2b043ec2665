import { parseRecording } from './recording';
import { replay } from './replay';

const CHEW = '0102014c1d000000';
const OTHER_CHEW = '010301a00f000000';
const play = (...rows) =>
  replay(parseRecording(['t_ms,event', ...rows].join('\n')));

test('a recording gives the meal that was stored', async () => {
  expect(
    await play(`800,${CHEW}`, '1500,drop', '9000,back', '14000,end'),
  ).toEqual({
    status: 'completed',
    activeSeconds: 6,
    totalChews: 1,
    avgStrength: 75,
    peakStrength: 75,
    warningCount: 1,
  });
});

test('the file’s end ends the meal, with its average unrounded', async () => {
  expect(await play(`800,${CHEW}`, `3000,${OTHER_CHEW}`)).toMatchObject({
    status: 'completed',
    activeSeconds: 3,
    avgStrength: 57.5,
  });
});

test('rows after a kill do nothing', async () => {
  expect(
    await play(`800,${CHEW}`, '900,kill', `1000,${OTHER_CHEW}`, '2000,end'),
  ).toMatchObject({ status: 'interrupted', totalChews: 1 });
});

test('a kill at 0 ms leaves an interrupted meal', async () => {
  expect((await play('0,kill')).status).toBe('interrupted');
});

test('a packet from out of range never arrives', async () => {
  expect(await play('500,drop', `800,${CHEW}`, '900,back')).toMatchObject({
    totalChews: 0,
  });
});

test.each([
  [
    'a byte-order mark and Windows line ends',
    `\uFEFFt_ms,event\r\n800,${CHEW}\r\n\r\n`,
  ],
  ['semicolons and quotes', `"t_ms";"event"\n"800";"${CHEW}"`],
  ['spaced, upper-case bytes', 'T_MS, Event\n 800 , 01 02 01 4C 1D 00 00 00'],
  ['other columns, in another order', `event,rssi,t_ms\n${CHEW},-60,800.0`],
  ['a 0x prefix', `t_ms,event\n800,0x${CHEW}`],
])('a file with %s reads the same', (_, csv) => {
  expect(parseRecording(csv)).toEqual([
    { t: 800, event: Buffer.from(CHEW, 'hex') },
  ]);
});

test.each([
  ['900,lunch', 'line 4: "lunch" is neither'],
  ['900,01020', 'line 4: "01020" is neither'],
  ['soon,end', 'line 4: the time "soon"'],
  ['-5,end', 'line 4: the time "-5"'],
  ['700,end', 'line 4: the time goes back from 800 to 700'],
  ['900', 'line 4: expected a time and an event'],
  ['1,500,end', 'line 4: expected a time and an event'],
])('the row "%s" is an error that names its line', (row, message) => {
  expect(() => parseRecording(`t_ms,event\n800,pause\n\n${row}`)).toThrow(
    message,
  );
});

test('a file without the header is an error', () => {
  expect(() => parseRecording('800,pause')).toThrow(
    'line 1: expected the header',
  );
});
