import assert from 'node:assert/strict';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { BUILD_DIRECTORY } from './projectPaths';
import { runExpo } from './spawnExpo';

const OUTPUT_DIRECTORY = path.join(BUILD_DIRECTORY, 'export');
const PLATFORMS = ['ios', 'android'] as const;
const TOOLING_PATTERN = /^\/?(dev|test|scripts|server)\//;
/** Metro silently prefers the plain file when a platform file has another extension. */
const ANDROID_ONLY_SOURCE = 'src/adapters/createDeviceWidgetStore.android.ts';

const RELEASE_SETTINGS = {
  APP_VARIANT: 'production',
  HALFTIDE_APP_ID: 'com.example.halftide',
  HALFTIDE_DATA_HOST_URL: 'https://data.example.com',
};

function checkBundle(platform: (typeof PLATFORMS)[number]): void {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const mapName = readdirSync(directory).find((name) => name.endsWith('.map'));
  assert.ok(mapName, `No source map in ${directory}`);
  const mapPath = path.join(directory, mapName);
  const { sources } = JSON.parse(readFileSync(mapPath, 'utf8')) as { sources: string[] };
  const hasSource = (source: string): boolean => sources.includes(`/${source}`);

  assert.ok(hasSource('src/Root.tsx'), `The ${platform} source map does not list src/Root.tsx`);
  assert.deepEqual(
    sources.filter((source) => TOOLING_PATTERN.test(source)),
    [],
  );
  assert.equal(hasSource(ANDROID_ONLY_SOURCE), platform === 'android', ANDROID_ONLY_SOURCE);

  const sizeMb = statSync(mapPath.replace(/\.map$/, '')).size / 1e6;
  console.log(`${platform}: ${sources.length} modules, none from dev/; ${sizeMb.toFixed(1)} MB`);
}

/** Exports the release bundles and checks which sources went into them. */
async function checkBundles(): Promise<void> {
  await runExpo(
    [
      'export',
      ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
      '--source-maps',
      // The Hermes compiler has no Linux Arm build.
      ...(process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : []),
      ...['--output-dir', OUTPUT_DIRECTORY],
    ],
    RELEASE_SETTINGS,
  );
  PLATFORMS.forEach(checkBundle);
}

void checkBundles();
