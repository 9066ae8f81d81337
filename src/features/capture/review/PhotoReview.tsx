import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { object } from 'yup';
import { useAsyncAction } from '../../../common/async/useAsyncAction';
import { FormTextField } from '../../../common/forms/FormFields';
import { createTextSchema } from '../../../common/forms/textSchemas';
import { useSchemaForm } from '../../../common/forms/useSchemaForm';
import { useJobRecord } from '../../../common/job/JobRecordContext';
import { navigateBack } from '../../../common/navigation/routes';
import { MAX_TEXT_LENGTHS } from '../../../domain/limits';
import type { PhotoKind } from '../../../domain/photo/photo';
import type { PhotoPair } from '../../../domain/photo/photoPair';
import { formatPairTitle } from '../../../domain/photo/photoText';
import { defineMessage, type Message } from '../../../domain/text/translation';
import type { UnsavedPhoto } from '../../../store/newPhotoThunks';
import { ConfirmDialog } from '../../../ui/ConfirmDialog';
import { Header } from '../../../ui/Header';
import { useLocale, useTranslator } from '../../../ui/LocaleContext';
import { ErrorNotice } from '../../../ui/Notice';
import { Screen } from '../../../ui/Screen';
import { useAnnouncement } from '../../../ui/useAnnouncement';
import type { DeferredExit } from '../saving/useDeferredExit';
import { ReviewActions } from './ReviewActions';
import { ReviewDetails } from './ReviewDetails';
import { ReviewImage } from './ReviewImage';

const reviewSchema = object({ caption: createTextSchema(MAX_TEXT_LENGTHS.caption) });

const TITLES: Record<PhotoKind, Message> = {
  before: defineMessage('Review Before photo'),
  after: defineMessage('Review After photo'),
  progress: defineMessage('Review Progress photo'),
  unexpected: defineMessage('Review Unexpected photo'),
};

interface PhotoReviewProps {
  unsavedPhoto: UnsavedPhoto;
  /** Null unless the photo is an After. */
  pair: PhotoPair | null;
  /** Makes "Keep and next" the primary action. */
  isNextShotExpected: boolean;
  exit: DeferredExit;
  onDiscard: () => void;
  onKeep: (unsavedPhoto: UnsavedPhoto) => Promise<void>;
  /** Absent when no further shot can follow. */
  onKeepAndNext?: (unsavedPhoto: UnsavedPhoto) => void;
}

export function PhotoReview({
  unsavedPhoto,
  pair,
  isNextShotExpected,
  exit,
  onDiscard,
  onKeep,
  onKeepAndNext,
}: PhotoReviewProps): ReactNode {
  const t = useTranslator();
  const { job } = useJobRecord();
  const { photo } = unsavedPhoto;
  const locale = useLocale();
  const subtitle = pair ? formatPairTitle(pair, locale) : job.clientName;
  const title = t(TITLES[photo.stamp.kind]);
  useAnnouncement(title);

  const form = useSchemaForm(reviewSchema, { caption: '' });
  const submission = useAsyncAction((submitPhoto: (captionedPhoto: UnsavedPhoto) => unknown) =>
    form.handleSubmit(({ caption }) => {
      Keyboard.dismiss();
      return submitPhoto({ ...unsavedPhoto, photo: { ...photo, caption } });
    })(),
  );

  return (
    <Screen
      header={<Header title={title} subtitle={subtitle} onBack={navigateBack} />}
      footer={
        <>
          <ErrorNotice message={submission.errorMessage} />
          <ReviewActions
            isPending={submission.isPending}
            isNextShotExpected={isNextShotExpected}
            onRetake={onDiscard}
            onKeep={() => submission.runAction(onKeep)}
            onKeepAndNext={onKeepAndNext && (() => submission.runAction(onKeepAndNext))}
          />
        </>
      }
    >
      <ReviewImage unsavedPhoto={unsavedPhoto} before={pair?.before ?? null} />
      <ReviewDetails photo={photo}>
        <FormTextField
          control={form.control}
          name="caption"
          label={t('Caption (optional)')}
          content="sentence"
          isLast
        />
      </ReviewDetails>
      {/* A save in progress cannot be discarded, and leaves the screen by itself. */}
      {exit.isRequested && !submission.isPending && (
        <ConfirmDialog
          title={t('Leave without saving?')}
          message={t('This photo has not been saved.')}
          confirmLabel={t('Discard')}
          cancelLabel={t('Stay here')}
          onConfirm={onDiscard}
          onCancel={exit.cancelExit}
        />
      )}
    </Screen>
  );
}
