import path from 'node:path';
import { parseArgs } from 'node:util';

import { writeHostDirectory } from '../scripts/data/dataRelease';
import { BUILD_DIRECTORY } from '../scripts/projectPaths';
import { spawnExpo } from '../scripts/spawnExpo';
import { startDataServer } from '../server/startDataServer';
import { getDataHostPort } from './dataHostPort';
import { createSampleUpdate } from './sampleUpdate';

const { values } = parseArgs({
  options: {
    port: { type: 'string', default: process.env.PORT ?? '8081' },
    'dev-client': { type: 'boolean', default: false },
  },
});

async function startDev(): Promise<void> {
  const hostDirectory = path.join(BUILD_DIRECTORY, 'dev-host');
  writeHostDirectory(createSampleUpdate(Date.now()), hostDirectory);
  const dataPort = getDataHostPort(Number(values.port));
  await startDataServer(hostDirectory, dataPort);

  console.log(`Browser preview: http://localhost:${values.port}`);
  console.log(`Data host:       http://localhost:${dataPort}/data/version.json`);

  const client = values['dev-client'] ? '--dev-client' : '--go';
  const expo = spawnExpo(['start', 'dev', client, '--port', values.port]);
  expo.on('exit', (exitCode) => process.exit(exitCode ?? 0));
  process.on('SIGTERM', () => expo.kill());
}

void startDev();
