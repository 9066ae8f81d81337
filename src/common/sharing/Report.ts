import type { PrintableDocument } from '../printing/PrintableDocument';
import type { DocumentMessage, OutgoingDocument } from './sendDocument';

/** A document that is printed from the job each time it is opened, and never stored. */
export interface Report extends PrintableDocument, Pick<OutgoingDocument, 'subjects'> {
  message: DocumentMessage;
}
