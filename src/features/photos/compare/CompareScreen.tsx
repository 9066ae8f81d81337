import { router } from 'expo-router';
import Share2 from 'lucide-react-native/icons/share-2';
import { type ReactNode, useState } from 'react';

import { getCollageUrl } from '../../../common/navigation/photoUrls';
import { navigateBack } from '../../../common/navigation/routes';
import { CompareSlider } from '../../../common/photo/CompareSlider';
import { type CompletePhotoPair, hasPairMarkup } from '../../../domain/photo/photoPair';
import { formatCaptureDate } from '../../../domain/photo/photoText';
import { getTranslator } from '../../../domain/text/translation';
import { Button } from '../../../ui/Button';
import { Header } from '../../../ui/Header';
import { useLocale, useTranslator } from '../../../ui/LocaleContext';
import { Screen } from '../../../ui/Screen';
import { PhotoNotFoundScreen } from '../PhotoNotFoundScreen';
import { useRoutePair } from '../routeParamHooks';

/** An imported photo has only the date of its import, which says nothing about the work. */
function formatDateRange({ before, after }: CompletePhotoPair, locale: string): string | undefined {
  if (before.stamp.importedFile || after.stamp.importedFile) return undefined;
  const t = getTranslator(locale);
  const startDate = formatCaptureDate(before.stamp, locale);
  const endDate = formatCaptureDate(after.stamp, locale);
  return startDate === endDate ? startDate : t('{startDate} to {endDate}', { startDate, endDate });
}

function PairCompareScreen({ pair }: { pair: CompletePhotoPair }): ReactNode {
  const t = useTranslator();
  const locale = useLocale();
  const [isAsShot, setIsAsShot] = useState(hasPairMarkup(pair));
  const { before, after } = pair;
  return (
    <Screen
      isDark
      isScrollable={false}
      header={
        <Header
          title={t('Compare')}
          subtitle={formatDateRange(pair, locale)}
          onBack={navigateBack}
        />
      }
      footer={
        <Button
          variant="primary"
          icon={Share2}
          label={t('Share before/after')}
          onPress={() => router.navigate(getCollageUrl(pair, isAsShot))}
        />
      }
    >
      <CompareSlider
        before={before}
        after={after}
        isAsShot={isAsShot}
        onAsShotChange={setIsAsShot}
      />
    </Screen>
  );
}

export function CompareScreen(): ReactNode {
  const pair = useRoutePair();
  return pair ? <PairCompareScreen pair={pair} /> : <PhotoNotFoundScreen />;
}
