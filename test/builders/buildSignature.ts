import { randomUUID } from 'node:crypto';

import { createPayloadHeader } from '../../src/domain/seal';
import type {
  Signature,
  SignatureInput,
  SignaturePayload,
} from '../../src/domain/signature/signature';
import { buildSeal } from './buildSeal';
import { JOB_ID, KEY_FINGERPRINT, TIME_UTC, UTC_OFFSET_MINUTES } from './constants';

export function buildSignatureInput(overrides: Partial<SignatureInput> = {}): SignatureInput {
  return {
    signerName: 'Dana Whitfield',
    role: 'client',
    strokesSvg:
      'M60 160Q110 10 140 40Q160 150 70 150Q170 130 200 100Q205 160 250 105Q255 160 310 110M350 40Q350 210 395 90Q410 200 450 60Q460 170 550 110',
    consentText: 'I agree to sign electronically. I can ask for a paper copy.',
    signedAtUtc: TIME_UTC,
    utcOffsetMinutes: UTC_OFFSET_MINUTES,
    ...overrides,
  };
}

export function buildSignature(overrides: Partial<SignaturePayload> = {}): Signature {
  const payload: SignaturePayload = {
    ...createPayloadHeader('signature', KEY_FINGERPRINT),
    ...buildSignatureInput(),
    signatureId: randomUUID(),
    jobId: JOB_ID,
    signedContentHashes: [],
    ...overrides,
  };
  return { id: payload.signatureId, payload, seal: buildSeal() };
}
