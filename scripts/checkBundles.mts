// Exports the production entry for both phones and checks what went into each Hermes bundle.
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'build/bundles';
const PLATFORMS = ['ios', 'android'];
const MAX_BUNDLE_BYTES = 6_000_000;
const DEVELOPMENT_SOURCE_PATTERN = /^\/?(dev|test)\//;
const APP_ROOT_PATTERN = /^\/?src\/AppRoot\.tsx$/;

function findBundleErrors(bundlePath: string, byteCount: number): string[] {
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const errors = sources
    .filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source))
    .map((source) => `contains ${source}`);
  // Guards the check above against a change in how source paths are written.
  if (!sources.some((source) => APP_ROOT_PATTERN.test(source)))
    errors.push('lacks src/AppRoot.tsx');
  if (byteCount > MAX_BUNDLE_BYTES) errors.push(`exceeds MAX_BUNDLE_BYTES=${MAX_BUNDLE_BYTES}`);
  return errors;
}

const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
execFileSync(
  'npx',
  ['expo', 'export', ...platformArguments, '--source-maps', '--output-dir', OUTPUT_DIRECTORY],
  { stdio: 'inherit' },
);

const metadata = JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, 'metadata.json'), 'utf8'));
for (const platform of PLATFORMS) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, metadata.fileMetadata[platform].bundle);
  const byteCount = statSync(bundlePath).size;
  console.log(`${platform} bundle: ${byteCount} bytes`);
  for (const error of findBundleErrors(bundlePath, byteCount)) {
    console.error(`${platform} bundle ${error}`);
    process.exitCode = 1;
  }
}
