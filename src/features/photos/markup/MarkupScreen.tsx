import { isEqual } from 'es-toolkit';
import Eraser from 'lucide-react-native/icons/eraser';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useAsyncAction } from '../../../common/async/useAsyncAction';
import { navigateBack } from '../../../common/navigation/routes';
import { useDisabledBackGesture } from '../../../common/navigation/useDisabledBackGesture';
import { useDiscardGuard } from '../../../common/navigation/useDiscardGuard';
import type { MarkupColor, MarkupShape, MarkupShapeType } from '../../../domain/photo/markup';
import { MAX_MARKUP_SHAPE_COUNT } from '../../../domain/photo/markupEditing';
import type { Photo } from '../../../domain/photo/photo';
import { calculateAspectRatio } from '../../../domain/photo/photoGeometry';
import { defineMessage, type Message } from '../../../domain/text/translation';
import { useAppDispatch } from '../../../store/hooks';
import { saveMarkup } from '../../../store/photoThunks';
import { AspectFitFrame } from '../../../ui/AspectFitFrame';
import { Button } from '../../../ui/Button';
import { Header } from '../../../ui/Header';
import { IconButton } from '../../../ui/IconButton';
import { useTranslator } from '../../../ui/LocaleContext';
import { ErrorNotice } from '../../../ui/Notice';
import { Screen } from '../../../ui/Screen';
import { Column, Row } from '../../../ui/Stacks';
import { Text } from '../../../ui/Text';
import { colors, MAX_BAR_FONT_SCALE, spacing } from '../../../ui/theme';
import { PhotoNotFoundScreen } from '../PhotoNotFoundScreen';
import { useRoutePhoto } from '../routeParamHooks';
import { MarkupCanvas } from './MarkupCanvas';
import { ColorChoices, ShapeChoices } from './MarkupChoices';
import { MarkupTextDialog } from './MarkupTextDialog';
import { type MarkupHistory, useMarkupHistory } from './useMarkupHistory';

const HINTS: Record<MarkupShapeType, Message> = {
  arrow: defineMessage('Tap the spot, or drag to it'),
  circle: defineMessage('Tap the spot, or drag across'),
  freehand: defineMessage('Draw with one finger'),
  text: defineMessage('Tap where the text goes'),
};

function HistoryActions({ markup, setMarkup, undoEdit }: MarkupHistory): ReactNode {
  const t = useTranslator();
  return (
    <>
      {markup.length > 0 && (
        <IconButton
          icon={Eraser}
          color="textOnDark"
          accessibilityLabel={t('Clear all')}
          onPress={() => setMarkup([])}
        />
      )}
      <IconButton
        icon={Undo2}
        color="textOnDark"
        accessibilityLabel={t('Undo')}
        isRepeatable
        onPress={undoEdit}
      />
    </>
  );
}

function MarkupEditor({ photo }: { photo: Photo }): ReactNode {
  const t = useTranslator();
  const dispatch = useAppDispatch();
  // A stroke can start at the left edge.
  useDisabledBackGesture();
  const history = useMarkupHistory(photo.markup);
  const { markup, setMarkup } = history;
  const [type, setType] = useState<MarkupShapeType>('arrow');
  const [color, setColor] = useState<MarkupColor>('red');
  const [pendingTextShape, setPendingTextShape] = useState<MarkupShape | null>(null);
  const { discardDialog, allowLeaving } = useDiscardGuard(
    !isEqual(markup, photo.markup),
    t('Your markup has not been saved.'),
  );
  const save = useAsyncAction(async () => {
    await dispatch(saveMarkup(photo.stamp.jobId, photo.id, markup));
    allowLeaving();
    navigateBack();
  });
  const isFull = markup.length >= MAX_MARKUP_SHAPE_COUNT;

  function addShape(shape: MarkupShape): void {
    if (isFull) return;
    if (shape.type === 'text') setPendingTextShape(shape);
    else setMarkup([...markup, shape]);
  }

  function addText(text: string): void {
    if (pendingTextShape && text !== '') setMarkup([...markup, { ...pendingTextShape, text }]);
    setPendingTextShape(null);
  }

  const footer = (
    <>
      <ErrorNotice message={save.errorMessage} />
      <ShapeChoices value={type} onChange={setType} />
      <Row gap="md">
        <ColorChoices value={color} onChange={setColor} />
        <Button
          variant="primary"
          label={t('Save')}
          canGrow
          isPending={save.isPending}
          onPress={save.runAction}
        />
      </Row>
    </>
  );
  return (
    <Screen
      isScrollable={false}
      header={
        <Header
          title={t('Mark up')}
          onBack={navigateBack}
          actions={<HistoryActions {...history} />}
        />
      }
      footer={footer}
    >
      <Column isFlexible style={styles.stage}>
        <AspectFitFrame aspectRatio={calculateAspectRatio(photo.stamp)}>
          {(viewSize) => (
            <MarkupCanvas
              photo={{ ...photo, markup }}
              viewSize={viewSize}
              tool={{ type, color }}
              onDraw={addShape}
            />
          )}
        </AspectFitFrame>
        <Text
          variant="caption"
          color="textOnDark"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.hint}
        >
          {isFull ? t('No more marks fit. Undo one first.') : t(HINTS[type])}
        </Text>
      </Column>
      {pendingTextShape && <MarkupTextDialog onClose={addText} />}
      {discardDialog}
    </Screen>
  );
}

export function MarkupScreen(): ReactNode {
  const photo = useRoutePhoto();
  return photo ? <MarkupEditor photo={photo} /> : <PhotoNotFoundScreen />;
}

const styles = StyleSheet.create({
  stage: { backgroundColor: colors.surfaceCamera },
  hint: { padding: spacing.xs, textAlign: 'center' },
});
