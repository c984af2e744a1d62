import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const PLATFORMS = ['ios', 'android'] as const;

/** app.config.ts refuses a release without these. The bundles are measured and never shipped. */
const EXAMPLE_VARIABLES = {
  EXPO_PUBLIC_API_URL: 'https://api.example.org',
  GOOGLE_MAPS_IOS_API_KEY: 'example',
  GOOGLE_MAPS_ANDROID_API_KEY: 'example',
};

interface BundleSummary {
  platform: (typeof PLATFORMS)[number];
  byteCount: number;
  /** The modules in the bundle, relative to the repository root and with a leading slash. */
  sourcePaths: string[];
}

function readBundle(outputDirectory: string, platform: BundleSummary['platform']): BundleSummary {
  const metadata = JSON.parse(readFileSync(path.join(outputDirectory, 'metadata.json'), 'utf8'));
  const bundlePath = path.join(outputDirectory, metadata.fileMetadata[platform].bundle);
  const sourceMap = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  return { platform, byteCount: statSync(bundlePath).size, sourcePaths: sourceMap.sources };
}

/**
 * Exports the production entry for both platforms. As in a store build, the debug information goes
 * to a source map instead of the bytecode. The working directory must be the repository root.
 */
export function exportBundles({ isBytecode }: { isBytecode: boolean }): BundleSummary[] {
  const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'tukki-export-'));
  const outputDirectory = path.join(temporaryDirectory, 'dist');
  const googleServicesPath = path.join(temporaryDirectory, 'google-services.json');
  writeFileSync(googleServicesPath, '{}');

  const options = ['--source-maps', '--output-dir', outputDirectory];
  if (!isBytecode) options.push('--no-bytecode');
  try {
    execFileSync('npx', ['expo', 'export', ...options], {
      env: {
        ...process.env,
        ...EXAMPLE_VARIABLES,
        GOOGLE_SERVICES_FILE: googleServicesPath,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
      },
      stdio: ['ignore', 'ignore', 'inherit'],
    });
    return PLATFORMS.map((platform) => readBundle(outputDirectory, platform));
  } finally {
    rmSync(temporaryDirectory, { recursive: true });
  }
}
