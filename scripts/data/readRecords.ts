import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';

/** Validates every JSON file under `directory`, and its path. An error names the file. */
export function readRecords<Value>(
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
