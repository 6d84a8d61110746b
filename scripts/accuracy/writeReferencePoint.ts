import { writeFileSync } from 'node:fs';
import path from 'node:path';

import type { ReferencePointRecord } from '@/tides/referencePointSchema';

/** Writes one field a line, so that a diff shows which fields changed. */
export function writeReferencePoint(directory: string, record: ReferencePointRecord): void {
  const lines = Object.entries(record).map(
    ([key, value]) => `  "${key}": ${JSON.stringify(value)}`,
  );
  writeFileSync(path.join(directory, `${record.id}.json`), `{\n${lines.join(',\n')}\n}\n`);
}
