import { Buffer } from 'buffer';
import { parse } from 'csv-parse/sync';

const ACTIONS = ['pause', 'resume', 'end', 'drop', 'back', 'kill'] as const;
export type Action = (typeof ACTIONS)[number];

export interface RecordedEvent {
  t: number;
  event: Action | Buffer;
}

interface Row {
  record: string[];
  info: { lines: number };
}

function fail(row: Row | undefined, problem: string): never {
  throw new Error(`line ${row?.info.lines ?? 1}: ${problem}`);
}

function readEvent(row: Row, text: string): RecordedEvent['event'] {
  const action = ACTIONS.find((name) => name === text.toLowerCase());
  if (action) return action;

  // Bluetooth tools write bytes as 0x0102, 01 02, 01:02 or 01-02.
  if (!/^((0x)?[0-9a-f]{2}[\s:-]?)*$/i.test(text)) {
    fail(
      row,
      `"${text}" is neither whole bytes in hex nor one of ${ACTIONS.join(', ')}`,
    );
  }
  return Buffer.from(text.replace(/0x|[\s:-]/gi, ''), 'hex');
}

function readRow(row: Row, columns: string[], earliest: number): RecordedEvent {
  const time = row.record[columns.indexOf('t_ms')];
  const event = row.record[columns.indexOf('event')];
  const overflows = row.record.slice(columns.length).some(Boolean);
  if (time === undefined || event === undefined || overflows) {
    fail(
      row,
      `expected a time and an event, but found "${row.record.join(',')}"`,
    );
  }
  if (!/^\d+(\.0)?$/.test(time)) {
    fail(row, `the time "${time}" is not a whole number of milliseconds`);
  }
  const t = Number(time);
  if (t < earliest) fail(row, `the time goes back from ${earliest} to ${t}`);
  return { t, event: readEvent(row, event) };
}

export function parseRecording(csv: Buffer | string): RecordedEvent[] {
  const [header, ...rows] = parse(csv, {
    bom: true,
    delimiter: [',', ';', '\t'],
    record_delimiter: ['\r\n', '\n', '\r'],
    trim: true,
    info: true,
    relax_column_count: true,
    skip_records_with_empty_values: true,
  }) as unknown as Row[];

  const columns = header?.record.map((name) => name.toLowerCase()) ?? [];
  if (!columns.includes('t_ms') || !columns.includes('event')) {
    fail(header, 'expected the header "t_ms,event"');
  }
  const events: RecordedEvent[] = [];
  for (const row of rows) {
    events.push(readRow(row, columns, events.at(-1)?.t ?? 0));
  }
  return events;
}
