import { differenceBy } from 'es-toolkit';
import { Directory, File } from 'expo-file-system';
import { Platform } from 'react-native';
import { randomUUID } from 'react-native-quick-crypto';

import type { FilePicker } from '../services/pickers';
import { deleteIfPresent } from './deleteIfPresent';
import { pickedFilesDirectory } from './temporaryFiles';

/** The codes with which the directory picker rejects on cancel, on Android and on iOS. */
const CANCELLATION_CODES = new Set<unknown>(['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED']);

async function pickDirectory(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (error instanceof Error && 'code' in error && CANCELLATION_CODES.has(error.code)) {
      return null;
    }
    throw error;
  }
}

async function copyToCache(source: File): Promise<string> {
  pickedFilesDirectory.create({ intermediates: true, idempotent: true });
  const copy = new File(pickedFilesDirectory, randomUUID());
  try {
    await source.copy(copy);
    return copy.uri;
  } catch (error) {
    deleteIfPresent(copy);
    throw error;
  }
}

export const filePicker: FilePicker = {
  async pickFile(mimeType) {
    const { result: file } = await File.pickFileAsync({ mimeTypes: [mimeType] });
    if (!file) return null;
    // iOS returns a local copy. Android returns the original's content:// URI, whose file handle
    // garbage collection can close during a read.
    return Platform.OS === 'ios' ? file.uri : copyToCache(file);
  },

  async copyToPickedDirectory({ uri }) {
    const directory = await pickDirectory();
    if (!directory) return 'cancelled';

    const source = new File(uri);
    const previousEntries = directory.list();
    await source.copy(directory);
    // A content:// URI need not contain the file's name, so the copy is found by comparing listings.
    const newEntries = differenceBy(directory.list(), previousEntries, (entry) => entry.uri);
    if (!newEntries.some((entry) => entry.size === source.size)) {
      throw new Error(`Directory ${directory.uri} has no new file of ${source.size} bytes`);
    }
    return 'copied';
  },
};
