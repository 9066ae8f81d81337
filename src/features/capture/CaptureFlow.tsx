import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppDispatch } from '../../store/hooks';
import { keepPhoto, type UnsavedPhoto } from '../../store/newPhotoThunks';
import { Column } from '../../ui/Stacks';
import type { CaptureRequest } from './captureRequest';
import { PhotoReview } from './review/PhotoReview';
import { PendingExit } from './saving/PendingExit';
import { useDeferredExit } from './saving/useDeferredExit';
import type { SaveQueue } from './saving/useSaveQueue';
import { useCaptureSession } from './useCaptureSession';
import { CameraScreen } from './viewfinder/CameraScreen';

interface CaptureFlowProps {
  request: CaptureRequest;
  saveQueue: SaveQueue;
}

/** The camera, with the review on top of it. The camera stays mounted, so it is ready for the next shot. */
export function CaptureFlow({ request, saveQueue }: CaptureFlowProps): ReactNode {
  const dispatch = useAppDispatch();
  const session = useCaptureSession(request, saveQueue);
  const exit = useDeferredExit(session);
  const { reviewedPhoto, shots } = session;

  async function keepAndExit(unsavedPhoto: UnsavedPhoto): Promise<void> {
    // Queued photos go first, so that the job lists photos in shooting order.
    await saveQueue.waitUntilIdle();
    await dispatch(keepPhoto(unsavedPhoto));
    session.closeReview();
    exit.requestExit();
  }

  return (
    <Column isFlexible>
      {/* A flattened view would detach the camera's preview whenever `aria-hidden` changes. */}
      <Column
        isFlexible
        collapsable={false}
        aria-hidden={reviewedPhoto !== null || exit.isRequested}
      >
        <CameraScreen session={session} />
      </Column>
      {reviewedPhoto && (
        <View style={StyleSheet.absoluteFill}>
          <PhotoReview
            unsavedPhoto={reviewedPhoto}
            pair={shots.pair}
            isNextShotExpected={request.kind === 'after' && request.pairId === undefined}
            exit={exit}
            onDiscard={session.closeReview}
            onKeep={keepAndExit}
            onKeepAndNext={shots.hasNextShot ? session.enqueuePhoto : undefined}
          />
        </View>
      )}
      {!reviewedPhoto && exit.isRequested && (
        <PendingExit saveQueue={saveQueue} onCancel={exit.cancelExit} />
      )}
    </Column>
  );
}
