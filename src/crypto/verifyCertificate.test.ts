import { buildSignatureInput } from '../../test/builders/buildSignature';
import { saveSealedJob } from '../../test/scenarios/saveSealedJob';
import type { Certificate, CertificatePayload } from '../domain/certificate/certificate';
import { sealCertificate } from '../features/certificates/sealCertificate';
import { createQrText } from './certificateQr';
import type { CryptoServices } from './CryptoServices';
import { generateKeyMaterial, importSigningKey } from './keys';
import { createSeal } from './seal';
import { verifyCertificate } from './verifyCertificate';

const SIGNATURE_INDEXES = [
  ["the change order's", 0],
  ["the contractor's", 1],
  ["the client's", 2],
] as const;

async function issueCertificate() {
  const { services, job, certificate } = await saveSealedJob();
  return { services, job, certificate, signatures: (await job.loadRecord()).signatures };
}

async function generateSigningKey(services: CryptoServices) {
  return importSigningKey(services, await generateKeyMaterial(services));
}

/** Changes the payload and gives it a valid seal and QR. */
async function resealPayload(
  services: CryptoServices,
  certificate: Certificate,
  changes: Partial<CertificatePayload>,
): Promise<Certificate> {
  const signingKey = await generateSigningKey(services);
  const payload = { ...certificate.payload, ...changes, keyFingerprint: signingKey.keyFingerprint };
  const seal = await createSeal(services, signingKey, payload);
  const qrText = await createQrText(services, signingKey, payload, seal.sealHash);
  return { ...certificate, payload, seal, qrText };
}

it('accepts a certificate as issued', async () => {
  const { services, certificate, signatures } = await issueCertificate();

  expect(await verifyCertificate(services, certificate, signatures)).toBe(true);
});

it('accepts signatures that another key sealed', async () => {
  const { services, certificate, signatures } = await issueCertificate();
  const resealed = await resealPayload(services, certificate, {});

  expect(await verifyCertificate(services, resealed, signatures)).toBe(true);
});

it('rejects an edited payload', async () => {
  const { services, certificate, signatures } = await issueCertificate();
  const payload = { ...certificate.payload, issuedAtUtc: '2020-01-01T00:00:00.000Z' };

  expect(await verifyCertificate(services, { ...certificate, payload }, signatures)).toBe(false);
});

it("rejects another version's QR", async () => {
  const { services, job, certificate, signatures } = await issueCertificate();
  const { qrText } = await job.issueCertificate();

  expect(await verifyCertificate(services, { ...certificate, qrText }, signatures)).toBe(false);
});

it.each(SIGNATURE_INDEXES)('rejects a record without %s signature', async (_owner, index) => {
  const { services, certificate, signatures } = await issueCertificate();

  expect(await verifyCertificate(services, certificate, signatures.toSpliced(index, 1))).toBe(
    false,
  );
});

it('rejects signatures whose names were edited', async () => {
  const { services, certificate, signatures } = await issueCertificate();
  const editedSignatures = signatures.map((signature) => ({
    ...signature,
    payload: { ...signature.payload, signerName: 'Lee Chen' },
  }));

  expect(await verifyCertificate(services, certificate, editedSignatures)).toBe(false);
});

it('rejects resealed content that the parties did not sign', async () => {
  const { services, certificate, signatures } = await issueCertificate();
  const content = { ...certificate.payload.content, warranty: 'None' };
  const resealed = await resealPayload(services, certificate, { content });

  expect(await verifyCertificate(services, resealed, signatures)).toBe(false);
});

it("rejects the contractor's signature as the client's", async () => {
  const { services, certificate, signatures } = await issueCertificate();
  const resealed = await resealPayload(services, certificate, {
    clientSignatureSealHash: certificate.payload.contractorSignatureSealHash,
  });

  expect(await verifyCertificate(services, resealed, signatures)).toBe(false);
});

it('rejects a change order that its signature does not cover', async () => {
  const { services, certificate, signatures } = await issueCertificate();
  const { content } = certificate.payload;
  const changeOrders = content.items.map((certifiedChangeOrder) => ({
    ...certifiedChangeOrder,
    content: { ...certifiedChangeOrder.content, number: 9 },
  }));
  const sealed = await sealCertificate(services, await generateSigningKey(services), {
    content: { ...content, items: changeOrders },
    contractorSignature: buildSignatureInput({ role: 'contractor' }),
    clientSignature: buildSignatureInput(),
  });

  const isValid = await verifyCertificate(services, { ...certificate, ...sealed.certificate }, [
    ...signatures,
    ...sealed.signatures,
  ]);

  expect(isValid).toBe(false);
});
