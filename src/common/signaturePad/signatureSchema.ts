import { mixed, object, type ObjectSchema } from 'yup';

import { MAX_TEXT_LENGTHS } from '../../domain/limits';
import { isSignature, type Stroke } from '../../domain/signature/signatureStrokes';
import { createTextSchema } from '../forms/textSchemas';

export interface SignatureValues {
  signerName: string;
  strokes: Stroke[];
}

export const signatureSchema: ObjectSchema<SignatureValues> = object({
  signerName: createTextSchema(MAX_TEXT_LENGTHS.name).required('Enter your name.'),
  strokes: mixed<Stroke[]>()
    .defined()
    .test('isSignature', 'Sign in the box. A tap or a dot is not enough.', isSignature),
});
