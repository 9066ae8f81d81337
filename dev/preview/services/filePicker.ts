import type { FilePicker } from '../../../src/services/pickers';
import { downloadAttachment } from './download';
import { openFileDialog } from './fileDialog';
import { writeTemporaryFile } from './fileSystem';

export const filePicker: FilePicker = {
  async pickFile(mimeType) {
    const [file] = await openFileDialog({ accept: mimeType, multiple: false });
    return file ? writeTemporaryFile(await file.arrayBuffer()) : null;
  },
  async copyToPickedDirectory(file) {
    await downloadAttachment(file);
    return 'copied';
  },
};
