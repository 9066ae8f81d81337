import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PairSlider } from '../../../common/photo/PairSlider';
import { PhotoImage } from '../../../common/photo/PhotoImage';
import { useAlignmentHint } from '../../../common/photo/useAlignmentHint';
import { ALIGNMENT_HINT_LABELS, type AlignmentHint } from '../../../domain/photo/alignmentHint';
import { type Photo, PHOTO_NAMES } from '../../../domain/photo/photo';
import { calculateOverlayAspectRatio } from '../../../domain/photo/photoGeometry';
import type { HintDirection } from '../../../domain/pose/aimingHints';
import type { UnsavedPhoto } from '../../../store/newPhotoThunks';
import { useTranslator } from '../../../ui/LocaleContext';
import { spacing } from '../../../ui/theme';
import { useAnnouncement } from '../../../ui/useAnnouncement';
import { HintChip } from '../viewfinder/HintChip';

interface AfterComparisonProps {
  before: Photo;
  after: UnsavedPhoto;
  /** Fills its parent. */
  afterImage: ReactNode;
}

const HINT_DIRECTIONS: Record<AlignmentHint, HintDirection> = {
  linesUp: 'aligned',
  stepCloser: 'up',
  stepBack: 'down',
  aimLeft: 'left',
  aimRight: 'right',
  aimHigher: 'up',
  aimLower: 'down',
  rotateClockwise: 'clockwise',
  rotateCounterclockwise: 'counterclockwise',
  holdUpright: 'clockwise',
  holdSideways: 'counterclockwise',
};

/** Shows a new After photo against its Before at once, and a hint when the estimate arrives. */
export function AfterComparison({ before, after, afterImage }: AfterComparisonProps): ReactNode {
  const t = useTranslator();
  const hint = useAlignmentHint(before, after);
  const hintText = hint ? t(ALIGNMENT_HINT_LABELS[hint]) : '';
  useAnnouncement(hintText);
  return (
    <>
      <PairSlider
        aspectRatio={calculateOverlayAspectRatio(before.stamp, after.photo.stamp)}
        beforeImage={
          <PhotoImage
            photo={before}
            size="display"
            contentFit="contain"
            accessibilityLabel={t(PHOTO_NAMES.before)}
            style={StyleSheet.absoluteFill}
          />
        }
        afterImage={afterImage}
      />
      {/* Out of the layout flow, so that its arrival moves no control. */}
      <View style={styles.hint}>
        {hint && <HintChip direction={HINT_DIRECTIONS[hint]} text={hintText} />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  hint: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'flex-end',
    padding: spacing.sm,
    pointerEvents: 'none',
  },
});
