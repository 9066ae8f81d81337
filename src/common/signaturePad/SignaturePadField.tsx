import type { ReactNode } from 'react';
import { type Control, useController } from 'react-hook-form';
import { SignaturePad } from './SignaturePad';
import type { SignatureValues } from './signatureSchema';

interface SignaturePadFieldProps {
  control: Control<SignatureValues>;
  isRotated: boolean;
}

/** The only subscriber to the form's strokes, so drawing re-renders nothing else. */
export function SignaturePadField({ control, isRotated }: SignaturePadFieldProps): ReactNode {
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name: 'strokes' });
  return (
    <SignaturePad
      strokes={value}
      onChange={onChange}
      isRotated={isRotated}
      errorMessage={error?.message}
    />
  );
}
