import Stamp from 'lucide-react-native/icons/stamp';
import type { ReactNode } from 'react';

import { getConsentText } from '../../domain/signature/consentTexts';
import type { SignatureInput } from '../../domain/signature/signature';
import { useServices } from '../../services/ServicesContext';
import { useAppSelector } from '../../store/hooks';
import { selectSettings } from '../../store/sessionSlice';
import { Button } from '../../ui/Button';
import { useLocale, useTranslator } from '../../ui/LocaleContext';
import { ErrorNotice } from '../../ui/Notice';
import { Column } from '../../ui/Stacks';
import { Text } from '../../ui/Text';
import { useAsyncAction } from '../async/useAsyncAction';

interface SavedSignatureButtonProps {
  variant?: 'primary' | 'secondary';
  onSign: (input: SignatureInput) => Promise<void> | void;
}

/**
 * Applies the contractor's saved signature with one tap. It renders nothing when none is saved,
 * and must never be on a client's screen.
 */
export function SavedSignatureButton({ variant, onSign }: SavedSignatureButtonProps): ReactNode {
  const t = useTranslator();
  const { clock } = useServices();
  const { signerName, savedSignatureSvg } = useAppSelector(selectSettings);
  const consentText = getConsentText('contractor', useLocale());
  const signing = useAsyncAction(async (strokesSvg: string) => {
    const { timeUtc: signedAtUtc, utcOffsetMinutes } = clock.getCurrentTime();
    await onSign({
      signerName,
      role: 'contractor',
      method: 'saved',
      strokesSvg,
      consentText,
      signedAtUtc,
      utcOffsetMinutes,
    });
  });
  if (savedSignatureSvg === null) return null;

  return (
    <Column gap="xs">
      <ErrorNotice message={signing.errorMessage} />
      <Text variant="caption" color="textSecondary">
        {consentText}
      </Text>
      <Button
        variant={variant}
        icon={Stamp}
        label={t('Use saved signature of {name}', { name: signerName })}
        isPending={signing.isPending}
        onPress={() => signing.runAction(savedSignatureSvg)}
      />
    </Column>
  );
}
