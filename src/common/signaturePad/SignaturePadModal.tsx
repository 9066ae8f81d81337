import { type ReactNode, useState } from 'react';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';

import type { SignatureInput, SignerRole } from '../../domain/signature/signature';
import {
  formatStrokesPath,
  isSignature,
  normalizeStrokes,
} from '../../domain/signature/signatureStrokes';
import { useServices } from '../../services/ServicesContext';
import { FullScreenModal } from '../../ui/FullScreenModal';
import { Header } from '../../ui/Header';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';
import { useAsyncAction } from '../async/useAsyncAction';
import { FormTextField } from '../forms/FormFields';
import { useSchemaForm } from '../forms/useSchemaForm';
import { DiscardSignaturePrompt } from './DiscardSignaturePrompt';
import { SignaturePadActions } from './SignaturePadActions';
import { SignaturePadField } from './SignaturePadField';
import { signatureSchema, type SignatureValues } from './signatureSchema';

const TITLES: Record<SignerRole, string> = {
  client: 'Client signature',
  contractor: 'Contractor signature',
};

interface SignaturePadModalProps {
  role: SignerRole;
  defaultSignerName: string;
  consentText: string;
  /** When it rejects, the pad shows the error and keeps the strokes for a retry. */
  onAccept: (input: SignatureInput) => Promise<void> | void;
  onCancel: () => void;
}

/** Takes a drawn signature and a typed name. It is open while mounted. */
export function SignaturePadModal({
  role,
  defaultSignerName,
  consentText,
  onAccept,
  onCancel,
}: SignaturePadModalProps): ReactNode {
  const { clock } = useServices();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const defaultValues: SignatureValues = { signerName: defaultSignerName, strokes: [] };
  const form = useSchemaForm(signatureSchema, defaultValues);
  const acceptance = useAsyncAction(
    form.handleSubmit(async ({ signerName, strokes }) => {
      const { timeUtc: signedAtUtc, utcOffsetMinutes } = clock.getCurrentTime();
      const strokesSvg = formatStrokesPath(normalizeStrokes(strokes));
      await onAccept({ signerName, role, strokesSvg, consentText, signedAtUtc, utcOffsetMinutes });
    }),
  );

  function requestCancel(): void {
    if (acceptance.isPending) return;
    Keyboard.dismiss();
    if (isSignature(form.getValues('strokes'))) setIsConfirmingDiscard(true);
    else onCancel();
  }

  const footer = isConfirmingDiscard ? (
    <DiscardSignaturePrompt onDiscard={onCancel} onKeep={() => setIsConfirmingDiscard(false)} />
  ) : (
    <SignaturePadActions acceptance={acceptance} onClear={() => form.setValue('strokes', [])} />
  );

  return (
    <FullScreenModal onClose={requestCancel}>
      <Screen
        isScrollable={false}
        header={<Header title={TITLES[role]} onBack={requestCancel} />}
        footer={footer}
      >
        <ScrollView
          style={styles.details}
          contentContainerStyle={styles.detailsContent}
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
        >
          <FormTextField
            control={form.control}
            name="signerName"
            label="Signer's name"
            content="name"
            isLast
          />
          <Text>{consentText}</Text>
        </ScrollView>
        <SignaturePadField control={form.control} />
      </Screen>
    </FullScreenModal>
  );
}

const styles = StyleSheet.create({
  details: { flexGrow: 0 },
  detailsContent: { gap: spacing.md, padding: spacing.lg },
});
