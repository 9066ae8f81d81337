import type { FilePicker } from '../../../src/services/pickers';
import { downloadAttachment } from './download';
import { writeTemporaryFile } from './fileSystem';

function openFileDialog(mimeType: string): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = mimeType;
    input.onchange = () => resolve(input.files?.[0]);
    input.oncancel = () => resolve(undefined);
    input.click();
  });
}

export const filePicker: FilePicker = {
  async pickFile(mimeType) {
    const file = await openFileDialog(mimeType);
    return file ? writeTemporaryFile(await file.arrayBuffer()) : null;
  },
  async copyToPickedDirectory(file) {
    await downloadAttachment(file);
    return 'copied';
  },
};
