import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import sirv from 'sirv';

import { BUILD_DIRECTORY } from '../../scripts/projectPaths';
import { runExpo } from '../../scripts/spawnExpo';

const PREVIEW_DIRECTORY = path.join(BUILD_DIRECTORY, 'preview');

/** Exports the dev entry for the browser and serves it on a free loopback port. */
export async function startPreviewServer(): Promise<{ url: string; stop(): void }> {
  await runExpo(['export', '--platform', 'web', '--output-dir', PREVIEW_DIRECTORY, 'dev']);
  const server = createServer(sirv(PREVIEW_DIRECTORY, { single: true }));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    stop() {
      server.closeAllConnections();
      server.close();
    },
  };
}
