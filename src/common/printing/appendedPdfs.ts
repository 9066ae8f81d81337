import type { Bytes } from '../../domain/bytes';
import { readEncryptedFile } from '../../storage/encryptedFiles';
import type { StorageContext } from '../../storage/StorageContext';
import type { PrintableDocument } from './PrintableDocument';

// `pdfPages` is imported on first use, because its library is large and few documents need it.

export interface LoadedPdf {
  id: string;
  bytes: Bytes;
  pageCount: number;
}

/** Decrypts and parses the PDFs that follow a document. An unreadable one is left out. */
export async function loadAppendedPdfs(
  context: StorageContext,
  { appendedPdfs = [] }: PrintableDocument,
): Promise<LoadedPdf[]> {
  const loadedPdfs: LoadedPdf[] = [];
  for (const { id, filePath } of appendedPdfs) {
    const { extractPages } = await import('./pdfPages');
    const pages = await readEncryptedFile(context, filePath)
      .then(extractPages)
      .catch(() => null);
    if (pages) loadedPdfs.push({ id, ...pages });
  }
  return loadedPdfs;
}

export async function appendPdfs(printedBytes: Bytes, pdfs: readonly LoadedPdf[]): Promise<Bytes> {
  if (pdfs.length === 0) return printedBytes;
  const { appendPages } = await import('./pdfPages');
  return appendPages(
    printedBytes,
    pdfs.map(({ bytes }) => bytes),
  );
}
