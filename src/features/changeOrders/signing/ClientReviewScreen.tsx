import PenLine from 'lucide-react-native/icons/pen-line';
import type { ReactNode } from 'react';

import { navigateBack } from '../../../common/navigation/routes';
import type { ChangeOrderReview } from '../../../domain/changeOrder/changeOrderContent';
import { formatMoney } from '../../../domain/money/money';
import { getConsentText } from '../../../domain/signature/consentTexts';
import { formatCount } from '../../../domain/text/countText';
import { Button } from '../../../ui/Button';
import { Header } from '../../../ui/Header';
import { useLocale } from '../../../ui/LocaleContext';
import { Screen } from '../../../ui/Screen';
import { Row } from '../../../ui/Stacks';
import { Text } from '../../../ui/Text';
import { ReviewList } from './ReviewList';

interface ClientReviewScreenProps {
  review: ChangeOrderReview;
  onSign: () => void;
}

export function ClientReviewScreen({ review, onSign }: ClientReviewScreenProps): ReactNode {
  const locale = useLocale();
  const { thisChangeMinor, job } = review.summary;
  return (
    <Screen
      isScrollable={false}
      header={<Header title="Review and sign" onBack={navigateBack} />}
      footer={
        <>
          <Row accessible canWrap isJustified>
            <Text variant="bodyLarge">
              {formatCount(review.changeOrderContents.length, 'change')}
            </Text>
            <Text variant="title">
              {thisChangeMinor > 0 && '+'}
              {formatMoney(thisChangeMinor, job.currency, locale)}
            </Text>
          </Row>
          <Row canWrap>
            <Button label="Sign later" canGrow onPress={navigateBack} />
            <Button variant="primary" icon={PenLine} label="Sign" canGrow onPress={onSign} />
          </Row>
        </>
      }
    >
      <ReviewList
        review={review}
        footer={<Text variant="bodyLarge">{getConsentText('client', locale)}</Text>}
      />
    </Screen>
  );
}
