import { type ReactNode, useState } from 'react';
import { isSignature } from '../../domain/signature/signatureStrokes';
import { FullScreenModal } from '../../ui/FullScreenModal';
import { DiscardSignaturePrompt } from './DiscardSignaturePrompt';
import { DrawingStep } from './DrawingStep';
import { SignaturePadActions } from './SignaturePadActions';
import { SignerNameStep } from './SignerNameStep';
import { type SignatureFormOptions, useSignatureForm } from './useSignatureForm';

interface SignaturePadModalProps extends SignatureFormOptions {
  /** What is being signed: "Approve 3 changes, +$207.50". */
  summary: string;
  onCancel: () => void;
}

/** Takes a drawn signature and a typed name, in the current locale. It is open while mounted. */
export function SignaturePadModal({
  summary,
  onCancel,
  ...options
}: SignaturePadModalProps): ReactNode {
  const { form, consentText, acceptance } = useSignatureForm(options);
  const [isEditingName, setIsEditingName] = useState(form.getValues('signerName') === '');
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  function requestCancel(): void {
    if (acceptance.isPending) return;
    if (!isSignature(form.getValues('strokes'))) {
      onCancel();
      return;
    }
    setIsEditingName(false);
    setIsConfirmingDiscard(true);
  }

  async function resumeSigning(): Promise<void> {
    setIsEditingName(!(await form.trigger('signerName')));
    setIsConfirmingDiscard(false);
  }

  const footer = isConfirmingDiscard ? (
    <DiscardSignaturePrompt onDiscard={onCancel} onKeep={() => void resumeSigning()} />
  ) : (
    <SignaturePadActions
      consentText={consentText}
      acceptance={acceptance}
      onClear={() => form.setValue('strokes', [])}
    />
  );

  return (
    <FullScreenModal onClose={requestCancel}>
      {isEditingName ? (
        <SignerNameStep
          form={form}
          onContinue={() => setIsEditingName(false)}
          onBack={requestCancel}
        />
      ) : (
        <DrawingStep
          control={form.control}
          summary={summary}
          canSave={options.role === 'contractor'}
          footer={footer}
          onEditName={() => setIsEditingName(true)}
          onBack={requestCancel}
        />
      )}
    </FullScreenModal>
  );
}
