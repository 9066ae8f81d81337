export const CLIENT_CONSENT_TEXT =
  'I agree to what I have just reviewed, and to signing it electronically. I can ask the contractor for a paper copy.';

export const CONTRACTOR_CONSENT_TEXT =
  'I agree to this on behalf of the business, and to signing it electronically.';
