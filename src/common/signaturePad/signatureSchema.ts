import { boolean, mixed, object, type ObjectSchema } from 'yup';
import { MAX_TEXT_LENGTHS } from '../../domain/limits';
import { isSignature, type Stroke } from '../../domain/signature/signatureStrokes';
import type { Translator } from '../../domain/text/translation';
import { createTextSchema } from '../forms/textSchemas';

export interface SignatureValues {
  signerName: string;
  strokes: Stroke[];
  /** Whether the strokes become the contractor's saved signature. */
  shouldSave: boolean;
}

/** `t` is the signer's translator, whose language can differ from the app's. */
export function createSignatureSchema(t: Translator): ObjectSchema<SignatureValues> {
  return object({
    signerName: createTextSchema(MAX_TEXT_LENGTHS.name).required(t('Enter your name.')),
    strokes: mixed<Stroke[]>()
      .defined()
      .test('isSignature', t('Sign in the box. A tap or a dot is not enough.'), isSignature),
    shouldSave: boolean().defined(),
  });
}
