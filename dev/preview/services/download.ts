import type { Attachment } from '../../../src/services/sharing';
import { fileSystem } from './fileSystem';

export async function downloadAttachment({ uri, fileName, mimeType }: Attachment): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([await fileSystem.readFile(uri)], { type: mimeType }));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}
