import Check from 'lucide-react-native/icons/check';
import Layers from 'lucide-react-native/icons/layers';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAsyncAction } from '../../../common/async/useAsyncAction';
import { navigateBack } from '../../../common/navigation/routes';
import { hasMarkup } from '../../../domain/photo/photo';
import { useAppDispatch } from '../../../store/hooks';
import { deletePhoto } from '../../../store/photoThunks';
import { updateSettings } from '../../../store/settingsThunks';
import { useTranslator } from '../../../ui/LocaleContext';
import { ErrorNotice } from '../../../ui/Notice';
import { Row } from '../../../ui/Stacks';
import { spacing } from '../../../ui/theme';
import type { CaptureSession } from '../useCaptureSession';
import { CameraButton } from './CameraButton';
import { LastPhotoButton } from './LastPhotoButton';
import { UndoButton } from './UndoButton';

interface ShutterBarProps {
  session: CaptureSession;
  /** The shutter. */
  children: ReactNode;
}

/** Skip between pairs, or Done once there is a photo and every pair has come up. */
function ForwardButton({
  session: { shots, savedPhotos },
}: {
  session: CaptureSession;
}): ReactNode {
  const t = useTranslator();
  const hasPhoto = savedPhotos.length > 0;
  if (shots.pair && shots.hasNextShot && (shots.hasUnvisitedPair || !hasPhoto)) {
    return (
      <CameraButton
        icon={SkipForward}
        label={t('Skip')}
        accessibilityLabel={t('Skip this pair')}
        isRepeatable
        onPress={shots.skipPair}
      />
    );
  }
  if (shots.isFinished || !hasPhoto) return null;
  return <CameraButton icon={Check} label={t('Done')} onPress={navigateBack} />;
}

/** The bottom row of the camera. Undo deletes a photo, so it lies farthest from the shutter. */
export function ShutterBar({ session, children }: ShutterBarProps): ReactNode {
  const t = useTranslator();
  const dispatch = useAppDispatch();
  const { shots, saveQueue, savedPhotos, capture, isRapid } = session;
  const lastPhoto = savedPhotos.at(-1);
  const rapidToggle = useAsyncAction(() => dispatch(updateSettings({ isRapidModeOn: !isRapid })));
  const undo = useAsyncAction(async () => {
    if (lastPhoto) await dispatch(deletePhoto(lastPhoto.stamp.jobId, lastPhoto.id));
  }, t('The photo was not removed. Try again.'));

  return (
    <>
      <ErrorNotice message={undo.errorMessage ?? rapidToggle.errorMessage} />
      {/* Its buttons shrink instead of wrapping, which would move the shutter between shots. */}
      <Row gap="xs" style={styles.bar}>
        <Row gap="xs" isFlexible>
          {lastPhoto && (
            <UndoButton
              key={lastPhoto.id}
              undo={undo}
              needsConfirmation={
                !session.rapidPhotoIds.includes(lastPhoto.id) ||
                lastPhoto.caption !== '' ||
                hasMarkup(lastPhoto)
              }
              isDisabled={capture.isPending || saveQueue.unsavedCount > 0}
            />
          )}
          {lastPhoto && (
            <LastPhotoButton
              photo={lastPhoto}
              savedCount={savedPhotos.length}
              isSaving={saveQueue.unsavedCount > 0 && saveQueue.errorMessage === null}
            />
          )}
        </Row>
        {children}
        <Row gap="xs" isFlexible style={styles.end}>
          <ForwardButton session={session} />
          {!shots.isSingleShot && (
            <CameraButton
              icon={Layers}
              label={t('Rapid')}
              accessibilityLabel={t('Rapid mode')}
              isOn={isRapid}
              onPress={rapidToggle.runAction}
            />
          )}
        </Row>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: spacing.xs, paddingVertical: spacing.sm },
  end: { justifyContent: 'flex-end' },
});
