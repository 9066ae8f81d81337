import type { CryptoServices } from './CryptoServices';
import { importSigningKey, type SigningKeyMaterial } from './keys';
import { createSeal, verifySeal } from './seal';

/** Whether a seal made with the private key of `keyMaterial` verifies under its public key. */
export async function isKeyPair(
  services: CryptoServices,
  keyMaterial: SigningKeyMaterial,
): Promise<boolean> {
  const signingKey = await importSigningKey(services, keyMaterial).catch(() => null);
  if (!signingKey) return false;
  const payload = { keyFingerprint: signingKey.keyFingerprint };
  return verifySeal(services, await createSeal(services, signingKey, payload), payload);
}
