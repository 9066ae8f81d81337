/* eslint-disable @typescript-eslint/require-await -- `async` turns a synchronous native error into a rejection. */
import { attempt, differenceBy, retry } from 'es-toolkit';
import { Directory, File } from 'expo-file-system';
import { Platform } from 'react-native';

import type { FilePicker, PickedDirectory, PickedFile } from '../services/pickers';
import type { Attachment } from '../services/sharing';
import { yieldToUi } from '../services/yieldToUi';
import { copyToCache, isOpaqueUri, openPickedFile } from './openPickedFile';
import { trackSystemScreen } from './systemScreens';

// Inside a picked directory, only objects from `list` are used. On Android,
// `new File(directory, name)` resolves to the directory itself, which `delete` would then erase.

/** The codes with which the directory picker rejects on cancel, on Android and on iOS. */
const CANCELLATION_CODES = new Set<unknown>(['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED']);

const ICLOUD_PLACEHOLDER_EXTENSION = '.icloud';

/** A cloud provider reports the size of a copy some time after the copy is closed. */
const SIZE_CHECK_OPTIONS = { retries: 10, delay: 500 };

/** Android puts the volume before a top-level entry: "primary:Backups". */
function removeVolumePrefix(name: string): string {
  return name.replace(/^[^:]*:/, '');
}

async function pickDirectory(initialUri?: string): Promise<PickedDirectory | null> {
  try {
    const { uri, name } = await trackSystemScreen(Directory.pickDirectoryAsync(initialUri));
    return { uri, name: isOpaqueUri(uri) ? '' : removeVolumePrefix(name) };
  } catch (error) {
    if (error instanceof Error && 'code' in error && CANCELLATION_CODES.has(error.code)) {
      return null;
    }
    throw error;
  }
}

function listChildFiles(directoryUri: string): File[] {
  return new Directory(directoryUri).list().filter((entry) => entry instanceof File);
}

/** On iOS, `exists` can stay true after the access to a picked directory has ended. */
async function isDirectoryAccessible(directoryUri: string): Promise<boolean> {
  const directory = new Directory(directoryUri);
  const [listingError] = attempt(() => directory.list());
  return directory.exists && listingError === null;
}

async function listFiles(directoryUri: string): Promise<PickedFile[]> {
  const files: PickedFile[] = [];
  for (const file of listChildFiles(directoryUri)) {
    // On Android each `size` is a blocking provider query.
    await yieldToUi();
    const byteCount = file.uri.endsWith(ICLOUD_PLACEHOLDER_EXTENSION) ? null : file.size;
    files.push({ uri: file.uri, byteCount, isCopy: false });
  }
  return files;
}

async function copyToDirectory(
  { uri, fileName }: Attachment,
  directoryUri: string,
): Promise<PickedFile> {
  const source = new File(uri);
  const previousFiles = listChildFiles(directoryUri);
  // A content:// URI need not contain the file's name, so the copy is found by comparing listings.
  const listNewFiles = (): File[] =>
    differenceBy(listChildFiles(directoryUri), previousFiles, (file) => file.uri);
  async function findCopy(): Promise<PickedFile> {
    const copy = listNewFiles().find((file) => file.size === source.size);
    if (!copy) throw new Error(`Directory ${directoryUri} has no new file of ${source.size} bytes`);
    return { uri: copy.uri, byteCount: source.size, isCopy: false };
  }
  try {
    await source.copy(new Directory(directoryUri));
    return await (isOpaqueUri(directoryUri) ? retry(findCopy, SIZE_CHECK_OPTIONS) : findCopy());
  } catch (error) {
    // An incomplete first listing makes the user's own files look new, so the name must match too.
    const failedCopy = listNewFiles().find((file) => removeVolumePrefix(file.name) === fileName);
    if (failedCopy && failedCopy.size < source.size) failedCopy.delete();
    throw error;
  }
}

export const filePicker: FilePicker = {
  async pickFile(mimeType) {
    const { result: file } = await trackSystemScreen(File.pickFileAsync({ mimeTypes: [mimeType] }));
    if (!file) return null;
    // iOS returns a local copy, and Android the original's content:// URI.
    return Platform.OS === 'ios' ? file.uri : copyToCache(file);
  },

  async pickFiles() {
    const { result: files } = await trackSystemScreen(File.pickFileAsync({ multipleFiles: true }));
    const isCopy = Platform.OS === 'ios';
    return (files ?? []).map(({ uri, size }) => ({ uri, byteCount: size, isCopy }));
  },

  pickDirectory,
  isDirectoryAccessible,
  listFiles,
  openReader: openPickedFile,
  copyToDirectory,

  async copyToPickedDirectory(file) {
    const directory = await pickDirectory();
    if (!directory) return 'cancelled';
    await copyToDirectory(file, directory.uri);
    return 'copied';
  },
};
