import type { PrintableDocument } from '../../common/printing/PrintableDocument';
import type { DocumentMessage } from '../../common/sharing/sendDocument';

/** A document that is printed from the job each time it is opened, and never stored. */
export interface Report extends PrintableDocument {
  message: DocumentMessage;
}
