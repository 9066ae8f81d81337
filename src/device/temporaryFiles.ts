import { Directory, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { deleteIfPresent } from './deleteIfPresent';

/** Where expo-camera writes each photo. */
const cameraDirectory = new Directory(Paths.cache, 'Camera');

/** Where expo-image-picker copies each picked photo, and expo-image-manipulator converts it. */
const importDirectories = ['ImagePicker', 'ImageManipulator'].map(
  (name) => new Directory(Paths.cache, name),
);

/** Where expo-print writes each PDF. */
export const printDirectory = new Directory(Paths.cache, 'Print');

/** Where `filePicker` copies a file that is picked on Android. */
export const pickedFilesDirectory = new Directory(Paths.cache, 'PickedFiles');

/** The container's `tmp/` holds the document picker's inbox and any compressor output. */
function emptyIosTemporaryDirectory(): void {
  const temporaryDirectory = new Directory(Paths.document.parentDirectory, 'tmp');
  if (!temporaryDirectory.exists) return;
  temporaryDirectory.list().forEach(deleteIfPresent);
}

/** Deletes what native modules leave behind, and nothing else in the cache directory. */
export function deleteNativeTemporaryFiles(): void {
  [cameraDirectory, ...importDirectories, printDirectory, pickedFilesDirectory].forEach(
    deleteIfPresent,
  );
  if (Platform.OS === 'ios') emptyIosTemporaryDirectory();
}
