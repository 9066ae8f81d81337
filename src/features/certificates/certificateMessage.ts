import { createDocumentMessage } from '../../common/sharing/documentMessage';
import type { DocumentMessage } from '../../common/sharing/sendDocument';
import type { CertificatePayload } from '../../domain/certificate/certificate';
import { formatCertificateReference } from '../../domain/certificate/certificateText';
import { getLocalDate } from '../../domain/time';

export function createCertificateMessage({
  content,
  issuedAtUtc,
  utcOffsetMinutes,
}: CertificatePayload): DocumentMessage {
  const { business, job, version } = content;
  return createDocumentMessage({
    locale: 'en-US',
    documentName: version === 1 ? 'certificate' : `certificate version ${version}`,
    introduction: `Your certificate of completion (${formatCertificateReference(content, 'en')}) is attached. Please keep it for your records.`,
    business,
    job,
    date: getLocalDate(issuedAtUtc, utcOffsetMinutes),
  });
}
