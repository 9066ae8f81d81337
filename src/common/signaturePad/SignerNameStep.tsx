import type { ReactNode } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import { Button } from '../../ui/Button';
import { Header } from '../../ui/Header';
import { useTranslator } from '../../ui/LocaleContext';
import { Screen } from '../../ui/Screen';
import { FormTextField } from '../forms/FormFields';
import type { SignatureValues } from './signatureSchema';

interface SignerNameStepProps {
  form: UseFormReturn<SignatureValues>;
  onContinue: () => void;
  onBack: () => void;
}

/** Upright, unlike the pad, because the keyboard does not turn with it. */
export function SignerNameStep({ form, onContinue, onBack }: SignerNameStepProps): ReactNode {
  const t = useTranslator();

  async function submitName(): Promise<void> {
    if (await form.trigger('signerName')) onContinue();
  }

  return (
    <Screen
      header={<Header title={t('Who is signing?')} onBack={onBack} />}
      footer={<Button variant="primary" label={t('Continue')} onPress={() => void submitName()} />}
    >
      <FormTextField
        control={form.control}
        name="signerName"
        label={t("Signer's name")}
        content="name"
        autoFocus
        isLast
      />
    </Screen>
  );
}
