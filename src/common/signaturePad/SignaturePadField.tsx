import type { ReactNode } from 'react';
import { type Control, useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { FieldError } from '../../ui/Field';
import { Column } from '../../ui/Stacks';
import { spacing } from '../../ui/theme';
import { SignaturePad } from './SignaturePad';
import type { SignatureValues } from './signatureSchema';

/** The only subscriber to the form's strokes, so drawing re-renders nothing else. */
export function SignaturePadField({ control }: { control: Control<SignatureValues> }): ReactNode {
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name: 'strokes' });
  return (
    <Column gap="xs" style={styles.field}>
      <SignaturePad strokes={value} onChange={onChange} isInvalid={!!error} />
      {!!error?.message && <FieldError message={error.message} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  // Android's back gesture takes any touch that starts within about 30 dp of a screen edge.
  field: { flexGrow: 1, paddingHorizontal: spacing.xxl, paddingBottom: spacing.md },
});
