import PenLine from 'lucide-react-native/icons/pen-line';
import { type ComponentProps, type ReactNode, useState } from 'react';
import { SavedSignatureButton } from '../../../common/signaturePad/SavedSignatureButton';
import { SignaturePadModal } from '../../../common/signaturePad/SignaturePadModal';
import { StrokesImage } from '../../../common/signaturePad/StrokesImage';
import { useAppSelector } from '../../../store/hooks';
import { selectSettings } from '../../../store/sessionSlice';
import { Button } from '../../../ui/Button';
import { Dialog } from '../../../ui/Dialog';
import { useTranslator } from '../../../ui/LocaleContext';

type ContractorSigningProps = Omit<ComponentProps<typeof SignaturePadModal>, 'role'>;

/** Offers the saved signature, if there is one, before the pad. It is open while mounted. */
export function ContractorSigning(padProps: ContractorSigningProps): ReactNode {
  const t = useTranslator();
  const { signerName, savedSignatureSvg } = useAppSelector(selectSettings);
  // Read once, because accepting a drawn signature can save it while the pad is still open.
  const [offeredSvg, setOfferedSvg] = useState(savedSignatureSvg);

  if (offeredSvg === null) return <SignaturePadModal role="contractor" {...padProps} />;
  return (
    <Dialog title={padProps.summary} onClose={padProps.onCancel}>
      <StrokesImage signerName={signerName} strokesSvg={offeredSvg} />
      <SavedSignatureButton variant="primary" onSign={padProps.onAccept} />
      <Button icon={PenLine} label={t('Draw a signature')} onPress={() => setOfferedSvg(null)} />
      <Button variant="tertiary" label={t('Cancel')} onPress={padProps.onCancel} />
    </Dialog>
  );
}
