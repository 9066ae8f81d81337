import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

interface ExpoModuleList {
  modules: { projects: { sourceDir: string }[] }[];
}

interface ReactNativeConfig {
  dependencies: Record<string, { platforms: { android: { sourceDir: string } } }>;
}

/** A manifest of any source set that a release build can use. */
const MANIFEST_PATH_PATTERN = /^(?!build|src.(debug|test|androidTest)).*AndroidManifest\w*\.xml$/;
const PERMISSION_PATTERN = /<uses-permission[^>]*android:name="([^"]+)"/g;

function runAutolinking(command: string): unknown {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/autolinking'), command, '--platform', 'android', '--json'],
    { encoding: 'utf8' },
  );
  return JSON.parse(output);
}

function listProjectDirectories(): string[] {
  const { modules } = runAutolinking('resolve') as ExpoModuleList;
  const { dependencies } = runAutolinking('react-native-config') as ReactNativeConfig;
  return [
    ...modules.flatMap(({ projects }) => projects),
    ...Object.values(dependencies).map(({ platforms }) => platforms.android),
  ].map(({ sourceDir }) => sourceDir);
}

function readManifests(projectDirectory: string): string[] {
  return readdirSync(projectDirectory, { recursive: true, encoding: 'utf8' })
    .filter((filePath) => MANIFEST_PATH_PATTERN.test(filePath))
    .map((filePath) => readFileSync(path.join(projectDirectory, filePath), 'utf8'));
}

/** Lists what the autolinked Android libraries declare. Their Maven dependencies are not included. */
export function listLibraryPermissions(): string[] {
  const manifestText = listProjectDirectories().flatMap(readManifests).join('\n');
  return [...manifestText.matchAll(PERMISSION_PATTERN)].map(([, name = '']) =>
    name.replace('android.permission.', ''),
  );
}
