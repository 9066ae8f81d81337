import type { AppendedPages } from '../../common/printing/PrintableDocument';
import type { SealedAttachment } from '../../domain/approval/sealedAttachment';
import type { Bytes } from '../../domain/bytes';
import { readEncryptedFile } from '../../storage/encryptedFiles';
import type { StorageContext } from '../../storage/StorageContext';
import { appendPages, extractPages } from './pdfPages';

/** Decrypts and parses the PDFs that a client returned. An unreadable one is left out. */
export async function loadReturnedPages(
  context: StorageContext,
  attachments: readonly SealedAttachment[],
): Promise<AppendedPages | null> {
  const pageCounts = new Map<string, number>();
  const pdfs: Bytes[] = [];
  for (const { id, filePath } of attachments) {
    const pages = await readEncryptedFile(context, filePath)
      .then(extractPages)
      .catch(() => null);
    if (!pages) continue;
    pageCounts.set(id, pages.pageCount);
    pdfs.push(pages.bytes);
  }
  if (pdfs.length === 0) return null;
  return { pageCounts, appendToPdf: (printedBytes) => appendPages(printedBytes, pdfs) };
}
