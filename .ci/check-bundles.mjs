// Exports the released app for both platforms, then checks the size and the sources of each bundle.
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const MAX_BUNDLE_BYTES = 8_000_000;
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|e2e|apps\/mobile\/__tests__)\//;
const ENTRY_SOURCE = '/apps/mobile/index.tsx';
const OUTPUT_DIRECTORY = path.resolve('.output/bundles');

const readJson = (filePath) => JSON.parse(readFileSync(filePath, 'utf8'));

function exportBundles() {
  // The Hermes compiler is not published for Linux on Arm.
  const bytecodeOptions = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  const options = ['-p', 'ios', '-p', 'android', '--source-maps', '--output-dir', OUTPUT_DIRECTORY];
  execFileSync('npx', ['expo', 'export', ...options, ...bytecodeOptions], {
    cwd: 'apps/mobile',
    env: { ...process.env, EXPO_PUBLIC_API_URL: 'https://api.example.com' },
    stdio: 'inherit',
  });
}

function checkBundle(platform, bundlePath) {
  const { size } = statSync(bundlePath);
  const { sources } = readJson(`${bundlePath}.map`);
  console.log(`${platform}: ${(size / 1_000_000).toFixed(2)} MB from ${sources.length} sources`);

  if (size >= MAX_BUNDLE_BYTES) {
    throw new Error(`The ${platform} bundle has ${size} bytes; expected fewer than ${MAX_BUNDLE_BYTES}`);
  }
  // The pattern would match nothing if the source map stopped using paths from the repository's root.
  if (!sources.includes(ENTRY_SOURCE)) throw new Error(`The ${platform} source map lacks ${ENTRY_SOURCE}`);
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} bundle contains development files: ${developmentSources.join(', ')}`);
  }
}

exportBundles();
const { fileMetadata } = readJson(path.join(OUTPUT_DIRECTORY, 'metadata.json'));
for (const platform of ['ios', 'android']) {
  checkBundle(platform, path.join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle));
}
