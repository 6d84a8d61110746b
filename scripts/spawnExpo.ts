import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';

import { PROJECT_DIRECTORY } from './projectPaths';

/** Starts the Expo CLI with no network access, account or telemetry. */
export function spawnExpo(
  expoArguments: readonly string[],
  environment: Record<string, string> = {},
): ChildProcess {
  return spawn(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
    cwd: PROJECT_DIRECTORY,
    stdio: 'inherit',
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      // Without a terminal, this stops the download of React Native DevTools.
      ...(process.stdout.isTTY ? {} : { EXPO_UNSTABLE_HEADLESS: '1' }),
      ...environment,
    },
  });
}

export async function runExpo(
  expoArguments: readonly string[],
  environment: Record<string, string> = {},
): Promise<void> {
  const [exitCode] = await once(spawnExpo(expoArguments, environment), 'exit');
  if (exitCode !== 0)
    throw new Error(`expo ${expoArguments.join(' ')} exited with code ${exitCode}`);
}
