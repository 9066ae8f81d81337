import { omit, pick } from 'es-toolkit';

import { generateKeyMaterial, importSigningKey } from '../../src/crypto/keys';
import { createSeal } from '../../src/crypto/seal';
import type { Certificate } from '../../src/domain/certificate/certificate';
import {
  type QrSummary,
  serializeQr,
  type Version2Qr,
} from '../../src/domain/certificate/certificateQr';
import { createFakeServices } from '../fakes/createFakeServices';

export function editQr({ qrText }: Certificate, changes: object): Version2Qr {
  return { ...(JSON.parse(qrText) as Version2Qr), ...changes };
}

export async function signWithOtherKey(certificate: Certificate, changes: Partial<QrSummary>) {
  const services = createFakeServices();
  const key = await importSigningKey(services, await generateKeyMaterial(services));
  const qr = editQr(certificate, { ...pick(key, ['publicKey', 'keyFingerprint']), ...changes });
  const { signature } = await createSeal(services, key, omit(qr, ['signature']));
  return serializeQr({ ...qr, signature });
}
