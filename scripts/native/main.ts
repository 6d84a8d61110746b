import { rmSync } from 'node:fs';

import { checkAndroidProject } from './checkAndroidProject';
import { checkAppleProject } from './checkAppleProject';
import { findSyntaxErrors } from './findSyntaxErrors';
import { prebuildCopy } from './prebuildCopy';

/** Checks what can be checked of the native code without a platform SDK. */
async function checkNativeCode(): Promise<void> {
  const syntaxErrors = findSyntaxErrors(['targets', 'modules']);
  if (syntaxErrors.length > 0) throw new Error(`Syntax errors:\n${syntaxErrors.join('\n')}`);
  console.log('Swift and Kotlin sources parse.');

  const projectDirectory = prebuildCopy();
  try {
    checkAppleProject(projectDirectory);
    console.log('The Xcode project has the expected targets, entitlements and modules.');
    await checkAndroidProject(projectDirectory);
    console.log('The Android project has the expected manifest and modules.');
  } finally {
    rmSync(projectDirectory, { recursive: true });
  }
}

void checkNativeCode();
