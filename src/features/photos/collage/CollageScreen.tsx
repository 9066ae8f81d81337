import { union } from 'es-toolkit';
import Share2 from 'lucide-react-native/icons/share-2';
import { type ReactNode, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAsyncAction } from '../../../common/async/useAsyncAction';
import { navigateBack } from '../../../common/navigation/routes';
import { useImageUri } from '../../../common/photo/useImageUri';
import { calculateCollageLayout } from '../../../domain/photo/collageLayout';
import { calculateAspectRatio } from '../../../domain/photo/photoGeometry';
import type { CompletePhotoPair } from '../../../domain/photo/photoPair';
import { useServices } from '../../../services/ServicesContext';
import { useAppDispatch } from '../../../store/hooks';
import { AspectFitFrame } from '../../../ui/AspectFitFrame';
import { Button } from '../../../ui/Button';
import { Header } from '../../../ui/Header';
import { ErrorNotice, Notice } from '../../../ui/Notice';
import { Screen } from '../../../ui/Screen';
import { PhotoNotFoundScreen } from '../PhotoNotFoundScreen';
import { useRoutePair } from '../routeParamHooks';
import { Collage } from './Collage';
import { shareCollage } from './collageThunks';

function PairCollageScreen({ pair }: { pair: CompletePhotoPair }): ReactNode {
  const { before, after } = pair;
  const dispatch = useAppDispatch();
  const { images } = useServices();
  const collageRef = useRef<View>(null);
  const [displayedPhotoIds, setDisplayedPhotoIds] = useState<string[]>([]);
  const imageLoads = [useImageUri(before.displayFilePath), useImageUri(after.displayFilePath)];
  const sharing = useAsyncAction(
    () => dispatch(shareCollage(pair, (options) => images.captureView(collageRef, options))),
    'The image could not be shared. Try again.',
  );
  const layout = calculateCollageLayout(before.stamp, after.stamp);

  return (
    <Screen
      header={<Header title="Share before/after" onBack={navigateBack} />}
      footer={
        <>
          <ErrorNotice message={sharing.errorMessage} />
          <Button
            variant="primary"
            icon={Share2}
            label="Share image"
            isDisabled={![before, after].every(({ id }) => displayedPhotoIds.includes(id))}
            isPending={sharing.isPending}
            onPress={sharing.runAction}
          />
        </>
      }
    >
      <View style={[styles.preview, { aspectRatio: calculateAspectRatio(layout) }]}>
        <AspectFitFrame aspectRatio={calculateAspectRatio(layout)}>
          {({ width }) => (
            <Collage
              ref={collageRef}
              pair={pair}
              layout={layout}
              previewWidth={width}
              onPhotoDisplay={(photoId) => setDisplayedPhotoIds((ids) => union(ids, [photoId]))}
            />
          )}
        </AspectFitFrame>
      </View>
      {imageLoads.some(({ status }) => status === 'failed') ? (
        <ErrorNotice message="A photo of this pair could not be read. Go back and share another pair." />
      ) : (
        <Notice
          tone="neutral"
          title="Ready for a text or a post"
          message="No client name, address or location is added. Check the photos for house numbers and faces."
        />
      )}
    </Screen>
  );
}

export function CollageScreen(): ReactNode {
  const pair = useRoutePair();
  return pair ? <PairCollageScreen pair={pair} /> : <PhotoNotFoundScreen />;
}

const styles = StyleSheet.create({ preview: { width: '100%' } });
