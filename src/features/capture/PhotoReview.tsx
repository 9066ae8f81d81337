import Check from 'lucide-react-native/icons/check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { useAsyncAction } from '../../common/async/useAsyncAction';
import { useJobRecord } from '../../common/job/JobRecordContext';
import { navigateBack } from '../../common/navigation/routes';
import { useDiscardGuard } from '../../common/navigation/useDiscardGuard';
import { useStampOptions } from '../../common/photo/useStampOptions';
import { PHOTO_KIND_LABELS } from '../../domain/photo/photo';
import { listStampRows } from '../../domain/photo/stampText';
import { formatShortHash } from '../../domain/seal';
import { Button } from '../../ui/Button';
import { DetailList } from '../../ui/DetailList';
import { Header } from '../../ui/Header';
import { ErrorNotice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Row } from '../../ui/Stacks';
import { colors, spacing } from '../../ui/theme';
import { UncachedImage } from '../../ui/UncachedImage';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { ClockWarning } from './ClockWarning';
import type { PhotoUnderReview } from './usePhotoCapture';

/** Leaves a warning or the start of the stamp in view below the photo. */
const MAX_IMAGE_HEIGHT_FRACTION = 0.5;

export function PhotoReview({ review }: { review: PhotoUnderReview }): ReactNode {
  const { stamp, seal } = review.photo;
  const { job } = useJobRecord();
  const displayFormat = useStampOptions();
  const { width, height } = useWindowDimensions();
  const { discardDialog, allowLeaving } = useDiscardGuard(true, 'This photo has not been saved.');
  const keep = useAsyncAction(async () => {
    await review.savePhoto();
    allowLeaving();
    navigateBack();
  });
  const title = `Review ${PHOTO_KIND_LABELS[stamp.kind]} photo`;
  useAnnouncement(title);

  const fullWidthHeight = (width * stamp.heightPx) / stamp.widthPx;
  const imageHeight = Math.min(fullWidthHeight, height * MAX_IMAGE_HEIGHT_FRACTION);
  return (
    <Screen
      header={<Header title={title} subtitle={job.clientName} onBack={navigateBack} />}
      footer={
        <>
          <ErrorNotice message={keep.errorMessage} />
          <Row canWrap>
            <Button
              canGrow
              icon={RotateCcw}
              label="Retake"
              isDisabled={keep.isPending}
              onPress={review.discardPhoto}
            />
            <Button
              canGrow
              variant="primary"
              icon={Check}
              label="Keep"
              isPending={keep.isPending}
              onPress={keep.runAction}
            />
          </Row>
        </>
      }
    >
      <UncachedImage
        uri={review.imageDataUri}
        accessibilityLabel="The photo you took"
        contentFit="contain"
        style={[styles.image, { height: imageHeight }]}
      />
      <ClockWarning capturedAtUtc={stamp.capturedAtUtc} />
      <DetailList
        details={[
          ...listStampRows(stamp, displayFormat),
          { label: 'Seal', value: formatShortHash(seal.sealHash), isCode: true },
        ]}
      />
      {/* A save in progress cannot be discarded, and leaves the screen by itself. */}
      {!keep.isPending && discardDialog}
    </Screen>
  );
}

const styles = StyleSheet.create({
  image: {
    marginTop: -spacing.lg,
    marginHorizontal: -spacing.lg,
    backgroundColor: colors.surfaceCamera,
  },
});
