import initSqlJs from 'sql.js';

import { createMemoryDatabase } from '../../scripts/memoryDatabase';

export async function createTestDatabase() {
  return createMemoryDatabase(await initSqlJs());
}
