import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { dependencies } from '../package.json';
import { PROJECT_DIRECTORY } from './projectPaths';

const OUTPUT_PATH = path.join(PROJECT_DIRECTORY, 'src/settings/licences.json');
/** These ship no licence file. They come from Expo's repository, under its licence. */
const PACKAGES_UNDER_EXPO_LICENCE = ['@expo/ui', 'expo-router'];

function readLicenceText(packageName: string): string {
  const sourceName = PACKAGES_UNDER_EXPO_LICENCE.includes(packageName) ? 'expo' : packageName;
  const directory = path.join(PROJECT_DIRECTORY, 'node_modules', sourceName);
  const fileNames = readdirSync(directory).filter((fileName) => /^licen[cs]e/i.test(fileName));
  if (fileNames.length === 0) throw new Error(`Package "${packageName}" has no licence file.`);
  return fileNames
    .map((fileName) => unwrapLines(readFileSync(path.join(directory, fileName), 'utf8')))
    .join('\n\n');
}

/** Joins hard-wrapped lines, so that paragraphs reflow on a narrow screen. */
function unwrapLines(text: string): string {
  return text
    .trim()
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.trim().replace(/\s+/g, ' '))
    .join('\n\n');
}

function main(): void {
  const namesByText = new Map<string, string[]>();
  for (const packageName of Object.keys(dependencies)) {
    const text = readLicenceText(packageName);
    namesByText.set(text, [...(namesByText.get(text) ?? []), packageName]);
  }
  const licences = [...namesByText].map(([text, packageNames]) => ({ packageNames, text }));
  writeFileSync(OUTPUT_PATH, `${JSON.stringify(licences, null, 2)}\n`);
}

main();
