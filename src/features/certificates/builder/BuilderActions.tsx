import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';

import type { Translator } from '../../../domain/text/translation';
import { Button } from '../../../ui/Button';
import { FieldError } from '../../../ui/Field';
import { useTranslator } from '../../../ui/LocaleContext';
import { Row } from '../../../ui/Stacks';
import { Text } from '../../../ui/Text';
import type { SignaturesByRole } from '../sealCertificate';
import { SIGNER_LABELS } from './signerLabels';
import type { CertificateSigning } from './useCertificateSigning';

function formatMissingSignatures({ contractor, client }: SignaturesByRole, t: Translator): string {
  if (contractor && client) return t('Both have signed.');
  if (contractor) return t('The client still needs to sign.');
  if (client) return t('The contractor still needs to sign.');
  return t('Contractor and client need to sign.');
}

interface BuilderActionsProps {
  signing: CertificateSigning;
  onSendCopy: () => void;
  onGenerate: () => void;
}

/** The next signature and Generate. It shrinks to one row while the keyboard is visible. */
export function BuilderActions({
  signing,
  onSendCopy,
  onGenerate,
}: BuilderActionsProps): ReactNode {
  const t = useTranslator();
  const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible);
  const { signatures, nextRole } = signing;

  return (
    <>
      {signing.wereCleared && (
        <FieldError message={t('The content changed, so its signatures were cleared.')} />
      )}
      {!isKeyboardVisible && (
        <>
          <Text variant="caption" color="textSecondary">
            {formatMissingSignatures(signatures, t)}
          </Text>
          {nextRole === 'client' && (
            <Button
              variant="tertiary"
              icon={Send}
              label={t('Send to sign on paper')}
              onPress={onSendCopy}
            />
          )}
        </>
      )}
      <Row canWrap>
        {nextRole && (
          <Button
            canGrow
            variant="primary"
            label={t(SIGNER_LABELS[nextRole].sign)}
            onPress={() => signing.startSigning(nextRole)}
          />
        )}
        <Button
          canGrow
          variant={nextRole ? 'secondary' : 'primary'}
          label={t('Generate')}
          isDisabled={nextRole !== undefined}
          onPress={onGenerate}
        />
      </Row>
    </>
  );
}
