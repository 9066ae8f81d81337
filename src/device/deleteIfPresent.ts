import type { Directory, File } from 'expo-file-system';

/** Deletes `entry` recursively. Its own `delete` method throws when it is absent. */
export function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}
