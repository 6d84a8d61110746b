import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';

import { calendarSchema, type Calendar } from '@/harbours/calendarSchema';
import { harbourRecordSchema, type HarbourRecord } from '@/harbours/harbourSchema';

export const DATA_DIRECTORY = path.join(__dirname, '../../data');

/** Reads and validates every `harbours/<region>/<id>.json`, in id order. */
export function readHarbours(dataDirectory = DATA_DIRECTORY): HarbourRecord[] {
  return readRecords(path.join(dataDirectory, 'harbours'), harbourRecordSchema, ({ region, id }) =>
    path.join(region, `${id}.json`),
  ).sort((a, b) => (a.id < b.id ? -1 : 1));
}

/** Reads and validates every `calendars/<harbourId>.json`. The directory may be absent. */
export function readCalendars(dataDirectory = DATA_DIRECTORY): Calendar[] {
  const directory = path.join(dataDirectory, 'calendars');
  if (!existsSync(directory)) return [];
  return readRecords(directory, calendarSchema, ({ harbourId }) => `${harbourId}.json`);
}

function readRecords<Value>(
  directory: string,
  schema: z.ZodType<Value>,
  getExpectedPath: (record: Value) => string,
): Value[] {
  const relativePaths = readdirSync(directory, { recursive: true, encoding: 'utf8' });
  return relativePaths
    .filter((relativePath) => relativePath.endsWith('.json'))
    .sort()
    .map((relativePath) => {
      const filePath = path.join(directory, relativePath);
      try {
        const record = schema.parse(JSON.parse(readFileSync(filePath, 'utf8')));
        const expectedPath = getExpectedPath(record);
        if (relativePath !== expectedPath) throw new Error(`expected at ${expectedPath}`);
        return record;
      } catch (error) {
        const reason =
          error instanceof z.ZodError ? z.prettifyError(error) : (error as Error).message;
        throw new Error(`${filePath}: ${reason}`, { cause: error });
      }
    });
}
