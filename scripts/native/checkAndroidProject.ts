import assert from 'node:assert/strict';
import { join } from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

import { listLinkedModules } from './prebuildCopy';

const { readAndroidManifestAsync } = AndroidConfig.Manifest;

const EXPECTED_PERMISSIONS = [
  'android.permission.ACCESS_COARSE_LOCATION',
  'android.permission.ACCESS_FINE_LOCATION',
  'android.permission.INTERNET',
  'android.permission.SCHEDULE_EXACT_ALARM',
  'android.permission.VIBRATE',
];

export async function checkAndroidProject(projectDirectory: string): Promise<void> {
  const appManifest = await readAndroidManifestAsync(
    join(projectDirectory, 'android/app/src/main/AndroidManifest.xml'),
  );
  const permissions = (appManifest.manifest['uses-permission'] ?? [])
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name']);
  assert.deepEqual(permissions.sort(), EXPECTED_PERMISSIONS);
  assertReceiver(appManifest, '.widget.AccessWidget', 'android.appwidget.action.APPWIDGET_UPDATE');

  // Gradle merges a linked module's manifest into the app's.
  const moduleManifest = await readAndroidManifestAsync(
    join(projectDirectory, 'modules/widget-bridge/android/src/main/AndroidManifest.xml'),
  );
  assertReceiver(moduleManifest, '.WidgetRefreshReceiver', 'android.intent.action.BOOT_COMPLETED');

  const linkedModules = listLinkedModules(projectDirectory, 'android');
  for (const name of ['alarm-permission', 'drive-authorization', 'widget-bridge']) {
    assert.ok(linkedModules.includes(name), `Module ${name} is not linked on Android`);
  }
}

function assertReceiver(
  { manifest }: AndroidConfig.Manifest.AndroidManifest,
  receiverName: string,
  actionName: string,
): void {
  const actionNames = (manifest.application?.[0].receiver ?? [])
    .filter(({ $ }) => $['android:name'] === receiverName)
    .flatMap((receiver) => receiver['intent-filter'] ?? [])
    .flatMap((filter) => filter.action ?? [])
    .map(({ $ }) => $['android:name']);
  assert.ok(actionNames.includes(actionName), `${receiverName} does not receive ${actionName}`);
}
