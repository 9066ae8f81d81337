import type { FilePicker, PickedFile } from '../../../src/services/pickers';
import { createDirectoryAccess } from '../../directoryAccess';
import { downloadAttachment } from './download';
import { openFileDialog } from './fileDialog';
import { fileSystem, writeTemporaryFile } from './fileSystem';

/** It lies outside the app's directories, so it survives a reload and "Delete all data". */
const DRIVE_DIRECTORY = { uri: 'file:///drive/', name: 'Preview drive' };

async function storeCopy(file: File): Promise<PickedFile> {
  const uri = await writeTemporaryFile(await file.arrayBuffer());
  return { uri, byteCount: file.size, isCopy: true };
}

export const filePicker: FilePicker = {
  ...createDirectoryAccess(fileSystem),
  async pickFile(mimeType) {
    const [file] = await openFileDialog({ accept: mimeType, multiple: false });
    return file ? (await storeCopy(file)).uri : null;
  },
  pickFiles: async () =>
    Promise.all((await openFileDialog({ accept: '', multiple: true })).map(storeCopy)),
  pickDirectory: () => Promise.resolve(DRIVE_DIRECTORY),
  async copyToPickedDirectory(file) {
    await downloadAttachment(file);
    return 'copied';
  },
};
