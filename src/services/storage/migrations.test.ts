import { createHash } from 'node:crypto';
import { createMemoryDisk } from '../../../dev/virtual/memory-disk';
import { migrate, MIGRATIONS, NewerFormatError } from './migrations';

const FIRST = "CREATE TABLE notes (text); INSERT INTO notes VALUES ('kept')";
const SECOND = 'ALTER TABLE notes ADD COLUMN stars DEFAULT 3';

let disk;
const format = () => disk.query('PRAGMA user_version')[0].user_version;

beforeEach(async () => {
  disk = await createMemoryDisk();
  await migrate(disk.connect(), [FIRST]);
});

test('only the steps that a database has not had are run', async () => {
  await migrate(disk.connect(), [FIRST, SECOND]);

  expect(format()).toBe(2);
  expect(disk.query('SELECT * FROM notes')).toEqual([
    { text: 'kept', stars: 3 },
  ]);
});

test('a step that fails halfway leaves the database as it was', async () => {
  await expect(
    migrate(disk.connect(), [FIRST, `${SECOND}; NONSENSE`]),
  ).rejects.toThrow('syntax error');

  expect(format()).toBe(1);
  expect(disk.query('SELECT * FROM notes')).toEqual([{ text: 'kept' }]);
});

test('a database from a newer app is refused', async () => {
  await expect(migrate(disk.connect(), [])).rejects.toThrow(NewerFormatError);
});

test('released format 1 is never edited', () => {
  expect(
    createHash('sha256').update(MIGRATIONS[0]).digest('hex').slice(0, 16),
  ).toBe('574d3553173ecae5');
});
