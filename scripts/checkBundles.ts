/** Compiles both phone bundles to Hermes bytecode, and fails if either has development-only code. */
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const PLATFORMS = ['ios', 'android'] as const;
type Platform = (typeof PLATFORMS)[number];

// The Hermes compiler has no Linux Arm build.
const HAS_HERMES_COMPILER = !(process.platform === 'linux' && process.arch === 'arm64');

const HERMES_MAGIC_NUMBER = 0x1f1903c103bc1fc6n;

// In a source map, "/" is the project root.
const ENTRY_SOURCE = '/index.tsx';
const DEVELOPMENT_SOURCE_PATTERN = /^\/(bench|dev|scripts|test)\//;

interface ExportMetadata {
  fileMetadata: Record<Platform, { bundle: string }>;
}

function readJson(filePath: string): unknown {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

function exportBundles(outputDirectory: string): void {
  execFileSync(
    process.execPath,
    [
      require.resolve('expo/bin/cli'),
      'export',
      ...PLATFORMS.map((platform) => `--platform=${platform}`),
      `--output-dir=${outputDirectory}`,
      '--source-maps',
      ...(HAS_HERMES_COMPILER ? [] : ['--no-bytecode']),
    ],
    { stdio: 'inherit', env: { ...process.env, EXPO_OFFLINE: '1' } },
  );
}

function getBundlePath(outputDirectory: string, platform: Platform): string {
  const { fileMetadata } = readJson(path.join(outputDirectory, 'metadata.json')) as ExportMetadata;
  return path.join(outputDirectory, fileMetadata[platform].bundle);
}

function checkBytecode(bundlePath: string): void {
  if (readFileSync(bundlePath).readBigUInt64LE() !== HERMES_MAGIC_NUMBER) {
    throw new Error(`${bundlePath} is not Hermes bytecode`);
  }
}

function checkBundleSources(platform: Platform, sources: string[]): void {
  // Detects a change of path format, after which the pattern would never match.
  if (!sources.includes(ENTRY_SOURCE)) {
    throw new Error(`The ${platform} source map does not list ${ENTRY_SOURCE}`);
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${developmentSources.join(', ')}`);
  }
}

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'phone-bundles-'));
try {
  exportBundles(outputDirectory);
  for (const platform of PLATFORMS) {
    const bundlePath = getBundlePath(outputDirectory, platform);
    if (HAS_HERMES_COMPILER) checkBytecode(bundlePath);
    else console.warn(`${platform}: not compiled, because Hermes has no compiler for Linux on Arm`);
    const { sources } = readJson(`${bundlePath}.map`) as { sources: string[] };
    checkBundleSources(platform, sources);
    console.log(`${platform}: ${sources.length} modules, none of them development code`);
  }
} finally {
  rmSync(outputDirectory, { recursive: true, force: true });
}
