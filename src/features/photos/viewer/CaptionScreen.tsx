import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { object } from 'yup';

import { FormTextField } from '../../../common/forms/FormFields';
import { FormScreen } from '../../../common/forms/FormScreen';
import { createTextSchema } from '../../../common/forms/textSchemas';
import { useSchemaForm } from '../../../common/forms/useSchemaForm';
import { StoredImage } from '../../../common/photo/StoredImage';
import { MAX_TEXT_LENGTHS } from '../../../domain/limits';
import { useAppDispatch } from '../../../store/hooks';
import { saveCaption } from '../../../store/photoThunks';
import { PhotoNotFoundScreen } from '../PhotoNotFoundScreen';
import { useRoutePhoto } from '../routeParamHooks';

const captionSchema = object({ caption: createTextSchema(MAX_TEXT_LENGTHS.caption) });

export function CaptionScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const photo = useRoutePhoto();
  const form = useSchemaForm(captionSchema, { caption: photo?.caption ?? '' });
  if (!photo) return <PhotoNotFoundScreen />;
  return (
    <FormScreen
      title="Photo caption"
      form={form}
      onSave={({ caption }) => dispatch(saveCaption(photo.stamp.jobId, photo.id, caption))}
    >
      <FormTextField
        control={form.control}
        name="caption"
        label="Caption"
        hint="A caption is not part of the seal. Anything already signed keeps the caption it had."
        content="paragraph"
        autoFocus
      />
      <StoredImage
        path={photo.thumbnailFilePath}
        accessibilityLabel="The photo"
        contentFit="contain"
        style={styles.thumbnail}
      />
    </FormScreen>
  );
}

const styles = StyleSheet.create({ thumbnail: { aspectRatio: 3 / 2 } });
