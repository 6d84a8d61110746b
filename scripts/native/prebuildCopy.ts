import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

export const APP_ID = 'com.example.halftide';

const PREBUILD_INPUTS = ['app.config.ts', 'package.json', 'assets', 'modules', 'targets'];

/** Generates the production variant's native projects in a temporary directory, and returns it. */
export function prebuildCopy(): string {
  const projectDirectory = mkdtempSync(join(tmpdir(), 'halftide-prebuild-'));
  for (const name of PREBUILD_INPUTS) {
    cpSync(name, join(projectDirectory, name), { recursive: true });
  }
  symlinkSync(resolve('node_modules'), join(projectDirectory, 'node_modules'), 'junction');
  runTool(projectDirectory, ['expo', 'prebuild', '--clean', '--no-install']);
  return projectDirectory;
}

/** Returns the package names of the Expo modules that the platform's build links. */
export function listLinkedModules(
  projectDirectory: string,
  platform: 'apple' | 'android',
): string[] {
  const command = ['expo-modules-autolinking', 'resolve', '--json', '--platform', platform];
  const output = runTool(projectDirectory, command);
  const { modules } = JSON.parse(output) as { modules: { packageName: string }[] };
  return modules.map(({ packageName }) => packageName);
}

function runTool(projectDirectory: string, command: readonly string[]): string {
  return execFileSync('npx', ['--no', '--', ...command], {
    cwd: projectDirectory,
    encoding: 'utf8',
    stdio: 'pipe',
    env: {
      ...process.env,
      APP_VARIANT: 'production',
      HALFTIDE_APP_ID: APP_ID,
      HALFTIDE_DATA_HOST_URL: 'https://data.example.com',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
    },
  });
}
