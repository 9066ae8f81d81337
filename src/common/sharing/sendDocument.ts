import type { DeliverySubject } from '../../domain/approval/delivery';
import type { Bytes } from '../../domain/bytes';
import type { Channel } from '../../domain/pdf/pdfBudget';
import { removePhoneExtension } from '../../domain/text/contactText';
import type { Attachment, Composer, ComposeResult, Message } from '../../services/sharing';
import { logError } from '../../storage/errorLog';
import { writeAttachment } from '../../store/attachmentThunks';
import type { AppThunk } from '../../store/createAppStore';

/** The subject, body and attachment name of a message that sends a PDF. */
export interface DocumentMessage extends Pick<Message, 'subject' | 'body'> {
  /** From `createFileName`. */
  fileName: string;
}

export interface OutgoingPdf {
  byteCount: number;
  loadBytes: () => Promise<Bytes>;
}

export interface OutgoingDocument extends DocumentMessage {
  pdfs: Record<Channel, OutgoingPdf>;
  /** Each is recorded as a delivery when the document is sent. */
  subjects?: DeliverySubject[];
}

/** "shareSheet" when the share sheet replaced the composer. It reports no outcome. */
export type SendResult = ComposeResult | 'shareSheet';

function attachPdf(
  { fileName, pdfs }: OutgoingDocument,
  channel: Channel,
): AppThunk<Promise<Attachment>> {
  return async (dispatch) => {
    const bytes = await pdfs[channel].loadBytes();
    return dispatch(writeAttachment({ fileName, mimeType: 'application/pdf', bytes }));
  };
}

async function composeIfAvailable(
  composer: Composer,
  message: Message,
): Promise<ComposeResult | null> {
  return (await composer.isAvailable()) ? composer.composeMessage(message) : null;
}

/** Opens the composer of `channel`, or the share sheet when it is unavailable or rejects. */
export function sendDocument(
  outgoing: OutgoingDocument,
  channel: Channel,
  recipient: string,
): AppThunk<Promise<SendResult>> {
  return async (dispatch, _getState, { services }) => {
    const { sharing } = services;
    const attachment = await dispatch(attachPdf(outgoing, channel));
    const composer = channel === 'text' ? sharing.textComposer : sharing.emailComposer;
    const message = {
      recipient: channel === 'text' ? removePhoneExtension(recipient) : recipient,
      subject: outgoing.subject,
      body: outgoing.body,
      attachment,
    };
    const result = await composeIfAvailable(composer, message).catch((error: unknown) =>
      logError(services, 'action', error),
    );
    if (result) return result;
    await sharing.openShareSheet(attachment);
    return 'shareSheet';
  };
}

/** Opens the share sheet with the e-mail copy, which has the larger photos. */
export function shareDocument(outgoing: OutgoingDocument): AppThunk {
  return async (dispatch, _getState, { services: { sharing } }) => {
    await sharing.openShareSheet(await dispatch(attachPdf(outgoing, 'email')));
  };
}
