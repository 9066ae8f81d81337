import { useLocalSearchParams } from 'expo-router';
import Share2 from 'lucide-react-native/icons/share-2';
import { type ReactNode, useCallback, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useAsyncAction } from '../../../common/async/useAsyncAction';
import { type AsyncValue, useAsyncValue } from '../../../common/async/useAsyncValue';
import { useJobRecord } from '../../../common/job/JobRecordContext';
import { useClientLocale } from '../../../common/locale/localeHooks';
import { navigateBack } from '../../../common/navigation/routes';
import { COLLAGE_FORMAT_LABELS, type CollageFormat } from '../../../domain/photo/collageLayout';
import { type CompletePhotoPair, hasPairMarkup } from '../../../domain/photo/photoPair';
import { loadAlignedFraming } from '../../../store/alignmentThunks';
import { useAppDispatch } from '../../../store/hooks';
import { Button } from '../../../ui/Button';
import { ChoiceGroup, listOptions } from '../../../ui/ChoiceGroup';
import { Header } from '../../../ui/Header';
import { LabeledSwitch } from '../../../ui/LabeledSwitch';
import { LoadingState } from '../../../ui/LoadingState';
import { useTranslator } from '../../../ui/LocaleContext';
import { ErrorNotice } from '../../../ui/Notice';
import { Screen } from '../../../ui/Screen';
import { Text } from '../../../ui/Text';
import { colors } from '../../../ui/theme';
import { UncachedImage } from '../../../ui/UncachedImage';
import { PhotoNotFoundScreen } from '../PhotoNotFoundScreen';
import { useRoutePair } from '../routeParamHooks';
import { type Collage, createCollage, shareCollage } from './collageThunks';

/** Leaves the format and the switch in view on a small phone. */
const PREVIEW_HEIGHT_FRACTION = 0.44;

function CollagePreview({ collage }: { collage: AsyncValue<Collage> }): ReactNode {
  const t = useTranslator();
  const { height } = useWindowDimensions();
  if (collage.status === 'failed') {
    return (
      <>
        <ErrorNotice
          message={t('A photo of this pair could not be read. Try again, or share another pair.')}
        />
        <Button label={t('Try again')} onPress={collage.retryLoad} />
      </>
    );
  }
  return (
    <View style={[styles.preview, { height: height * PREVIEW_HEIGHT_FRACTION }]}>
      {collage.status === 'loading' ? (
        <LoadingState message={t('Preparing the image')} />
      ) : (
        <UncachedImage
          uri={collage.value.dataUri}
          accessibilityLabel={t('Before/after image')}
          contentFit="contain"
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

function CollageShareButton({
  pair,
  collage,
}: {
  pair: CompletePhotoPair;
  collage: AsyncValue<Collage>;
}): ReactNode {
  const t = useTranslator();
  const dispatch = useAppDispatch();
  const sharing = useAsyncAction(async () => {
    if (collage.status === 'loaded') await dispatch(shareCollage(pair, collage.value.jpegBytes));
  }, t('The image could not be shared. Try again.'));
  return (
    <>
      <ErrorNotice message={sharing.errorMessage} />
      <Button
        variant="primary"
        icon={Share2}
        label={t('Share image')}
        isDisabled={collage.status !== 'loaded'}
        isPending={sharing.isPending}
        onPress={sharing.runAction}
      />
    </>
  );
}

function PairCollageScreen({ pair }: { pair: CompletePhotoPair }): ReactNode {
  const t = useTranslator();
  const dispatch = useAppDispatch();
  const locale = useClientLocale(useJobRecord().job);
  const [format, setFormat] = useState<CollageFormat>('sideBySide');
  const [showsMarkup, setShowsMarkup] = useState(true);
  const params = useLocalSearchParams<{ isAsShot?: string }>();
  const [isAsShot, setIsAsShot] = useState(params.isAsShot === 'true');
  const framing = useAsyncValue(
    useCallback(() => dispatch(loadAlignedFraming(pair.before, pair.after)), [dispatch, pair]),
  );
  const collage = useAsyncValue(
    useCallback(
      () => dispatch(createCollage(pair, { format, isAsShot, showsMarkup, locale })),
      [dispatch, pair, format, isAsShot, showsMarkup, locale],
    ),
  );
  return (
    <Screen
      header={<Header title={t('Share before/after')} onBack={navigateBack} />}
      footer={<CollageShareButton pair={pair} collage={collage} />}
    >
      <ChoiceGroup
        accessibilityLabel={t('Image format')}
        options={listOptions(COLLAGE_FORMAT_LABELS, t)}
        value={format}
        onChange={setFormat}
      />
      <CollagePreview collage={collage} />
      {framing.status === 'loaded' && framing.value && (
        <LabeledSwitch label={t('As shot')} isOn={isAsShot} onChange={setIsAsShot} />
      )}
      {hasPairMarkup(pair) && (
        <LabeledSwitch label={t('Show markup')} isOn={showsMarkup} onChange={setShowsMarkup} />
      )}
      <Text variant="caption" color="textSecondary">
        {t(
          'No client name, address or location is added. Check the photos for house numbers and faces.',
        )}
      </Text>
    </Screen>
  );
}

export function CollageScreen(): ReactNode {
  const pair = useRoutePair();
  return pair ? <PairCollageScreen pair={pair} /> : <PhotoNotFoundScreen />;
}

const styles = StyleSheet.create({ preview: { backgroundColor: colors.surfaceMuted } });
