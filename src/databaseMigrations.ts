import { ANCHORAGE_TABLES_V1 } from '@/anchorages/repository';
import { HARBOUR_TABLES_V1 } from '@/harbours/repository';
import { TIDE_TABLES_V1 } from '@/tides/repository';
import { UPDATE_TABLES_V1 } from '@/updates/repository';

/** One entry per database format version. A released entry never changes: append a new one. */
export const DATABASE_MIGRATIONS: readonly string[] = [
  [TIDE_TABLES_V1, HARBOUR_TABLES_V1, ANCHORAGE_TABLES_V1, UPDATE_TABLES_V1].join('\n'),
];
