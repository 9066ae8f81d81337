import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { object } from 'yup';

import { FormTextField } from '../../../common/forms/FormFields';
import { FormScreen } from '../../../common/forms/FormScreen';
import { createTextSchema } from '../../../common/forms/textSchemas';
import { useSchemaForm } from '../../../common/forms/useSchemaForm';
import { PhotoImage } from '../../../common/photo/PhotoImage';
import { MAX_TEXT_LENGTHS } from '../../../domain/limits';
import { PHOTO_NAMES } from '../../../domain/photo/photo';
import { useAppDispatch } from '../../../store/hooks';
import { saveCaption } from '../../../store/photoThunks';
import { useTranslator } from '../../../ui/LocaleContext';
import { PhotoNotFoundScreen } from '../PhotoNotFoundScreen';
import { useRoutePhoto } from '../routeParamHooks';

const captionSchema = object({ caption: createTextSchema(MAX_TEXT_LENGTHS.caption) });

export function CaptionScreen(): ReactNode {
  const t = useTranslator();
  const dispatch = useAppDispatch();
  const photo = useRoutePhoto();
  const form = useSchemaForm(captionSchema, { caption: photo?.caption ?? '' });
  if (!photo) return <PhotoNotFoundScreen />;
  return (
    <FormScreen
      title={t('Photo caption')}
      form={form}
      onSave={({ caption }) => dispatch(saveCaption(photo.stamp.jobId, photo.id, caption))}
    >
      <FormTextField
        control={form.control}
        name="caption"
        label={t('Caption')}
        hint={t(
          'A caption is not part of the seal. Anything already signed keeps the caption it had.',
        )}
        content="paragraph"
        autoFocus
      />
      <PhotoImage
        photo={photo}
        size="thumbnail"
        accessibilityLabel={t(PHOTO_NAMES[photo.stamp.kind])}
        contentFit="contain"
        style={styles.thumbnail}
      />
    </FormScreen>
  );
}

const styles = StyleSheet.create({ thumbnail: { aspectRatio: 3 / 2 } });
