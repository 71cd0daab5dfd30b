import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { getConfig } from 'expo/config';

import lockfile from '../package-lock.json';
import { findBundleViolations } from './audit/findBundleViolations';
import { findConfigViolations } from './audit/findConfigViolations';

const BUNDLE_DIRECTORIES = {
  ios: 'dist/native/_expo/static/js/ios',
  android: 'dist/native/_expo/static/js/android',
  web: 'dist/web/_expo/static/js/web',
};

function readBundleSources(directory: string): string[] {
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap(
      (fileName) => JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')).sources,
    );
}

function readLibraryPermissions(): string[] {
  return Object.keys(lockfile.packages)
    .map((directory) => path.join(directory, 'android/src/main/AndroidManifest.xml'))
    .filter(existsSync)
    .flatMap((manifestPath) => [
      ...readFileSync(manifestPath, 'utf8').matchAll(
        /<uses-permission[^>]*android:name="([^"]+)"/g,
      ),
    ])
    .map(([, permission = '']) => permission);
}

function reportViolations(subject: string, violations: string[]): void {
  console.log(`${subject}: ${violations.length} violations`);
  violations.forEach((violation) => console.error(`  ${violation}`));
  if (violations.length > 0) process.exitCode = 1;
}

for (const [platform, directory] of Object.entries(BUNDLE_DIRECTORIES)) {
  const sources = readBundleSources(directory);
  reportViolations(`${platform} bundle, ${sources.length} files`, findBundleViolations(sources));
}
reportViolations('app config', findConfigViolations(getConfig('.').exp, readLibraryPermissions()));
