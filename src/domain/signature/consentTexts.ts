import { defineMessage, getTranslator, type Message } from '../text/translation';
import type { SignerRole } from './signature';

const CONSENT_TEXTS: Record<SignerRole, Message> = {
  client: defineMessage(
    'I agree to what I have just reviewed, and to signing it electronically. I can ask the contractor for a paper copy.',
  ),
  contractor: defineMessage(
    'I agree to this on behalf of the business, and to signing it electronically.',
  ),
};

/** Returns the consent to signing on the phone. `locale` is the signer's. */
export function getConsentText(role: SignerRole, locale: string): string {
  const t = getTranslator(locale);
  return t(CONSENT_TEXTS[role]);
}
