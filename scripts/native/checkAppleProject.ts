import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { PBXCopyFilesBuildPhase, PBXNativeTarget, XcodeProject } from '@bacons/xcode';
import plist from '@expo/plist';

import { APP_ID, listLinkedModules } from './prebuildCopy';

/** targets/_shared/SnapshotFile.swift derives the app group from these suffixes. */
const EXPECTED_TARGETS = [
  { name: 'Halftide', suffix: '', embeds: ['HalftideWatch.app', 'HalftideWidget.appex'] },
  { name: 'HalftideWidget', suffix: '.widget', embeds: [] },
  { name: 'HalftideWatch', suffix: '.watchkitapp', embeds: ['HalftideComplication.appex'] },
  { name: 'HalftideComplication', suffix: '.watchkitapp.complication', embeds: [] },
];

export function checkAppleProject(projectDirectory: string): void {
  const iosDirectory = join(projectDirectory, 'ios');
  const project = XcodeProject.open(join(iosDirectory, 'Halftide.xcodeproj/project.pbxproj'));
  const targets = project.rootObject.props.targets.filter((target) => PBXNativeTarget.is(target));

  for (const { name, suffix, embeds } of EXPECTED_TARGETS) {
    const target = targets.find(({ props }) => props.name === name);
    assert.ok(target, `Target ${name} is missing`);
    const { buildSettings } = target.getDefaultConfiguration().props;
    assert.equal(buildSettings.PRODUCT_BUNDLE_IDENTIFIER, APP_ID + suffix);
    assert.deepEqual(listEmbeddedProducts(target), embeds);

    const entitlements = readPlist(join(iosDirectory, `${buildSettings.CODE_SIGN_ENTITLEMENTS}`));
    assert.deepEqual(entitlements['com.apple.security.application-groups'], [`group.${APP_ID}`]);

    const sourceGroups = target.props.fileSystemSynchronizedGroups ?? [];
    const hasSharedSources = sourceGroups.some(({ props }) => props.path === '_shared');
    assert.ok(hasSharedSources, `Target ${name} does not compile targets/_shared`);
  }

  checkAppTarget(join(iosDirectory, 'Halftide'));
  const linkedModules = listLinkedModules(projectDirectory, 'apple');
  for (const name of ['store-kit', 'widget-bridge']) {
    assert.ok(linkedModules.includes(name), `Module ${name} is not linked on iOS`);
  }
}

function checkAppTarget(appDirectory: string): void {
  const entitlements = readPlist(join(appDirectory, 'Halftide.entitlements'));
  assert.ok(
    entitlements['com.apple.developer.ubiquity-kvstore-identifier'],
    'The iCloud key-value entitlement is missing',
  );
  assert.equal(entitlements['com.apple.developer.usernotifications.time-sensitive'], true);

  const infoKeys = Object.keys(readPlist(join(appDirectory, 'Info.plist')));
  assert.deepEqual(
    infoKeys.filter((key) => /^NS(Location|Motion).*UsageDescription$/.test(key)),
    ['NSLocationWhenInUseUsageDescription'],
  );

  const privacyManifest = readPlist(join(appDirectory, 'PrivacyInfo.xcprivacy'));
  assert.deepEqual(privacyManifest.NSPrivacyCollectedDataTypes, []);
  assert.equal(privacyManifest.NSPrivacyTracking, false);
}

function listEmbeddedProducts(target: PBXNativeTarget): string[] {
  return target.props.buildPhases
    .filter((phase) => PBXCopyFilesBuildPhase.is(phase))
    .flatMap((phase) => phase.props.files.map((file) => `${file.props.fileRef?.props.path}`))
    .sort();
}

function readPlist(path: string): Record<string, unknown> {
  return plist.parse(readFileSync(path, 'utf8'));
}
