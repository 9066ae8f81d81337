import { sumBy } from 'es-toolkit';
import PenLine from 'lucide-react-native/icons/pen-line';
import { type ReactNode, useState } from 'react';
import { useJobRecord } from '../../../common/job/JobRecordContext';
import { SavedSignatureButton } from '../../../common/signaturePad/SavedSignatureButton';
import { SignaturePadModal } from '../../../common/signaturePad/SignaturePadModal';
import { formatPriceChange } from '../../../domain/changeOrder/approvalText';
import type { SignedReview } from '../../../domain/changeOrder/signedReview';
import type { SignatureInput } from '../../../domain/signature/signature';
import { getDefaultContractorName } from '../../../domain/signature/signatureLookup';
import { useAppDispatch } from '../../../store/hooks';
import { Button } from '../../../ui/Button';
import { useLocale, useTranslator } from '../../../ui/LocaleContext';
import { countersignChangeOrders } from './signingThunks';

interface CountersignButtonsProps {
  signedReviews: readonly SignedReview[];
  variant: 'primary' | 'secondary';
}

/** Takes the contractor's saved or drawn signature, and stores it for each of `signedReviews`. */
export function CountersignButtons({ signedReviews, variant }: CountersignButtonsProps): ReactNode {
  const dispatch = useAppDispatch();
  const t = useTranslator();
  const { job, signatures } = useJobRecord();
  const [isPadOpen, setIsPadOpen] = useState(false);
  const summary = t('Countersign {count, plural, one {# change} other {# changes}}, {amount}', {
    count: sumBy(signedReviews, ({ review }) => review.changeOrderContents.length),
    amount: formatPriceChange(
      sumBy(signedReviews, ({ review }) => review.summary.thisChangeMinor),
      job.currency,
      useLocale(),
    ),
  });

  async function saveSignature(input: SignatureInput): Promise<void> {
    for (const { clientSignature } of signedReviews) {
      await dispatch(countersignChangeOrders(job.id, clientSignature.id, input));
    }
    setIsPadOpen(false);
  }

  return (
    <>
      <SavedSignatureButton onSign={saveSignature} />
      <Button
        variant={variant}
        icon={PenLine}
        label={t('Countersign')}
        onPress={() => setIsPadOpen(true)}
      />
      {isPadOpen && (
        <SignaturePadModal
          role="contractor"
          summary={summary}
          defaultSignerName={getDefaultContractorName(signatures)}
          onAccept={saveSignature}
          onCancel={() => setIsPadOpen(false)}
        />
      )}
    </>
  );
}
