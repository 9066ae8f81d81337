import { type ReactNode, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { MarkupLayer } from '../../../common/photo/MarkupLayer';
import { PhotoImage } from '../../../common/photo/PhotoImage';
import type { MarkupShape } from '../../../domain/photo/markup';
import {
  completeShape,
  convertToMarkupPoint,
  extendShape,
} from '../../../domain/photo/markupEditing';
import { calculateMarkupSize } from '../../../domain/photo/markupGeometry';
import { type Photo, PHOTO_NAMES } from '../../../domain/photo/photo';
import type { Size } from '../../../ui/AspectFitFrame';
import { useTranslator } from '../../../ui/LocaleContext';
import { useDragHandlers } from '../../../ui/useDragHandlers';

interface MarkupCanvasProps {
  /** With the markup so far. */
  photo: Photo;
  /** Must have the photo's aspect ratio. */
  viewSize: Size;
  tool: Pick<MarkupShape, 'type' | 'color'>;
  onDraw: (shape: MarkupShape) => void;
}

/** The photo, on which one finger draws one shape at a time. */
export function MarkupCanvas({ photo, viewSize, tool, onDraw }: MarkupCanvasProps): ReactNode {
  const t = useTranslator();
  // Several touch events can arrive between two renders, so the handlers read the ref.
  const shapeRef = useRef<MarkupShape | null>(null);
  const [activeShape, setActiveShape] = useState<MarkupShape | null>(null);
  const markupSize = calculateMarkupSize(photo.stamp);

  function updateShape(shape: MarkupShape | null): void {
    shapeRef.current = shape;
    setActiveShape(shape);
  }

  const dragHandlers = useDragHandlers({
    onStart(position) {
      const point = convertToMarkupPoint(position, viewSize.width, markupSize);
      updateShape({ ...tool, points: [point], text: '' });
    },
    onMove(position) {
      const point = convertToMarkupPoint(position, viewSize.width, markupSize);
      if (shapeRef.current) updateShape(extendShape(shapeRef.current, point));
    },
    onEnd() {
      if (shapeRef.current) onDraw(completeShape(shapeRef.current, markupSize));
      updateShape(null);
    },
  });

  return (
    <View accessible accessibilityLabel={t('Drawing area')} style={viewSize} {...dragHandlers}>
      <PhotoImage
        photo={photo}
        size="display"
        accessibilityLabel={t(PHOTO_NAMES[photo.stamp.kind])}
        style={styles.photo}
      />
      {activeShape && (
        <MarkupLayer markup={[activeShape]} imageSize={photo.stamp} contentFit="cover" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ photo: { flex: 1, pointerEvents: 'none' } });
