import { z, type ZodType } from 'zod';
import { StoreError } from './errors';

const FORMAT_VERSION = 1;
const OPENING = `{"version":${FORMAT_VERSION},"rows":[\n`;
const SEPARATOR = ',\n';
const CLOSING = '\n]}';

const current = z.object({
  version: z.literal(FORMAT_VERSION),
  rows: z.array(z.unknown()),
});
const newer = z.object({ version: z.number().gt(FORMAT_VERSION) });

/** Rows, together with the text that stores them. */
export type Value<Row> = {
  rows: Row[];
  text: string;
  bytes: number;
  /** The text holds something that is not among the rows. */
  damaged: boolean;
};

const bytesOf = (text: string) => new TextEncoder().encode(text).length;

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

export function encode<Row>(rows: Row[]): Value<Row> {
  const lines = rows.map(row => JSON.stringify(row));
  const text = OPENING + lines.join(SEPARATOR) + CLOSING;
  return { rows, text, bytes: bytesOf(text), damaged: false };
}

/** Keeps every sound row. Throws if a later release wrote the text. */
export function decode<Row>(text: string, schema: ZodType<Row>): Value<Row> {
  const json = parseJson(text);
  const stored = current.safeParse(json).data?.rows;
  if (!stored && newer.safeParse(json).success) {
    throw new StoreError('newerFormat');
  }
  const rows = (stored ?? [])
    .map(row => schema.safeParse(row).data)
    .filter(row => row !== undefined);
  const damaged = rows.length !== stored?.length;
  return { rows, text, bytes: bytesOf(text), damaged };
}

/** Adds a row without serialising the earlier ones again. */
export function append<Row>(value: Value<Row>, row: Row): Value<Row> {
  const rows = value.rows.concat([row]);
  if (value.damaged || rows.length === 1 || !value.text.endsWith(CLOSING)) {
    return encode(rows);
  }
  const added = SEPARATOR + JSON.stringify(row);
  const text = value.text.slice(0, -CLOSING.length) + added + CLOSING;
  return { rows, text, bytes: value.bytes + bytesOf(added), damaged: false };
}

/** Works on damaged text too, since each row has a line of its own. */
export function withoutRowsNaming(text: string, id: string): string {
  return text
    .split('\n')
    .filter(line => !line.includes(JSON.stringify(id)))
    .join('\n');
}
