import PenLine from 'lucide-react-native/icons/pen-line';
import { type ReactNode, useState } from 'react';
import { ClientScreen } from '../../../common/clientScreen/ClientScreen';
import { ExitButton } from '../../../common/clientScreen/ExitButton';
import { navigateBack } from '../../../common/navigation/routes';
import { SignaturePadModal } from '../../../common/signaturePad/SignaturePadModal';
import { formatPriceChange } from '../../../domain/changeOrder/approvalText';
import type { ChangeOrderReview } from '../../../domain/changeOrder/changeOrderContent';
import { getConsentText } from '../../../domain/signature/consentTexts';
import type { Signature } from '../../../domain/signature/signature';
import { useAppDispatch } from '../../../store/hooks';
import { Button } from '../../../ui/Button';
import { useLocale, useTranslator } from '../../../ui/LocaleContext';
import { Row } from '../../../ui/Stacks';
import { Text } from '../../../ui/Text';
import { ReviewList } from './ReviewList';
import { signChangeOrders } from './signingThunks';

interface ClientReviewScreenProps {
  review: ChangeOrderReview;
  onSigned: (signature: Signature) => void;
}

export function ClientReviewScreen({ review, onSigned }: ClientReviewScreenProps): ReactNode {
  const dispatch = useAppDispatch();
  const t = useTranslator();
  const locale = useLocale();
  const [isPadOpen, setIsPadOpen] = useState(false);
  const { thisChangeMinor, job } = review.summary;
  const count = review.changeOrderContents.length;
  const amount = formatPriceChange(thisChangeMinor, job.currency, locale);

  const footer = (
    <>
      <Row accessible canWrap isJustified>
        <Text variant="bodyLarge">
          {t('{count, plural, one {# change} other {# changes}}', { count })}
        </Text>
        <Text variant="title">{amount}</Text>
      </Row>
      <Row canWrap>
        <ExitButton label={t('Sign later')} onExit={navigateBack} />
        <Button
          variant="primary"
          icon={PenLine}
          label={t('Sign')}
          canGrow
          onPress={() => setIsPadOpen(true)}
        />
      </Row>
    </>
  );
  return (
    <ClientScreen title={t('Review and sign')} isScrollable={false} footer={footer}>
      <ReviewList
        review={review}
        footer={<Text variant="bodyLarge">{getConsentText('client', locale)}</Text>}
      />
      {isPadOpen && (
        <SignaturePadModal
          role="client"
          summary={t('Approve {count, plural, one {# change} other {# changes}}, {amount}', {
            count,
            amount,
          })}
          defaultSignerName={job.clientName}
          onAccept={async (input) => onSigned(await dispatch(signChangeOrders(review, input)))}
          onCancel={() => setIsPadOpen(false)}
        />
      )}
    </ClientScreen>
  );
}
