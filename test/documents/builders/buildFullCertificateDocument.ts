import { mapValues } from 'es-toolkit';

import type { CertificateDocument } from '../../../src/documents/documentInputs';
import { MAX_TEXT_LENGTHS } from '../../../src/domain/limits';
import { createPhotoSnapshot } from '../../../src/domain/photo/photo';
import { buildJob } from '../../builders/buildJob';
import { buildPhoto } from '../../builders/buildPhoto';
import { buildProfile } from '../../builders/buildProfile';
import { buildReading } from '../../builders/buildReading';
import { buildSignatureInput } from '../../builders/buildSignature';
import { buildCertificateDocument } from './buildCertificateDocument';

/** Repeats `sampleText` to the length limit of each kind of text field. */
export function buildLongestTexts(
  sampleText: string,
): Record<keyof typeof MAX_TEXT_LENGTHS, string> {
  return mapValues(MAX_TEXT_LENGTHS, (maxLength) => ''.padEnd(maxLength, sampleText));
}

/** Builds a certificate in which every text of page 1 is `sampleText`, repeated to its limit. */
export function buildFullCertificateDocument(sampleText: string): CertificateDocument {
  const texts = buildLongestTexts(sampleText);
  const { name, title, address, phone, email, reference, caption } = texts;
  const photo = createPhotoSnapshot(buildPhoto({ caption, reading: buildReading() }));
  return {
    ...buildCertificateDocument({
      business: buildProfile({
        businessName: name,
        address,
        phone,
        email,
        licenseNumber: reference,
      }),
      job: buildJob({ clientName: name, title, siteLabel: title, address, reference }),
      workSummary: texts.workSummary,
      warranty: texts.warranty,
      outstandingItems: texts.outstandingItems,
      beforePhoto: photo,
      afterPhoto: photo,
    }),
    contractorSignature: buildSignatureInput({ role: 'contractor', signerName: name }),
    clientSignature: buildSignatureInput({ signerName: name }),
  };
}
