import { without } from 'es-toolkit';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useMemo, useState } from 'react';
import { createJpegDataUri } from '../../services/dataUri';
import { useServices } from '../../services/ServicesContext';
import { Button } from '../../ui/Button';
import { Field, type FieldProps } from '../../ui/Field';
import { IconButton } from '../../ui/IconButton';
import { useTranslator } from '../../ui/LocaleContext';
import { Column, Row } from '../../ui/Stacks';
import { UndoNotice } from '../../ui/UndoNotice';
import { useAsyncAction } from '../async/useAsyncAction';
import { AttachmentRow } from './AttachmentRow';
import { pickImages, pickPdf, type UnsealedFile } from './attachmentSources';
import { PageCameraModal } from './PageCameraModal';

const MAX_FILE_COUNT = 10;

interface FileRowProps {
  file: UnsealedFile;
  /** Counts from 1. */
  number: number;
  onRemove: () => void;
}

function FileRow({ file: { mimeType, bytes }, number, onRemove }: FileRowProps): ReactNode {
  const t = useTranslator();
  const { codecs } = useServices();
  const isImage = mimeType === 'image/jpeg';
  const imageUri = useMemo(
    () => (isImage ? createJpegDataUri(codecs, bytes) : null),
    [isImage, codecs, bytes],
  );
  const title = isImage ? t('Image {number}', { number }) : t('PDF {number}', { number });
  return (
    <AttachmentRow
      title={title}
      imageUri={imageUri}
      action={
        <IconButton
          icon={Trash}
          accessibilityLabel={t('Remove: {title}', { title })}
          onPress={onRemove}
        />
      }
    />
  );
}

interface AttachmentFieldProps extends FieldProps {
  files: readonly UnsealedFile[];
  onChange: (files: UnsealedFile[]) => void;
}

/** Takes files from the camera, the photo library or the file picker. */
export function AttachmentField({
  files,
  onChange,
  errorMessage,
  ...fieldProps
}: AttachmentFieldProps): ReactNode {
  const t = useTranslator();
  const services = useServices();
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const [removal, setRemoval] = useState<{ file: UnsealedFile; index: number } | null>(null);
  const remainingCount = MAX_FILE_COUNT - files.length;
  const picking = useAsyncAction(async (pickFiles: () => Promise<UnsealedFile[]>) => {
    onChange([...files, ...(await pickFiles())]);
  }, t('This file could not be read. Choose another one.'));

  function removeFile(file: UnsealedFile, index: number): void {
    onChange(without(files, file));
    setRemoval({ file, index });
  }

  function restoreFile(file: UnsealedFile, index: number): void {
    onChange(files.toSpliced(index, 0, file));
    setRemoval(null);
  }

  return (
    <Field {...fieldProps} errorMessage={picking.errorMessage ?? errorMessage}>
      <Column gap="sm">
        {files.map((file, index) => (
          <FileRow
            key={file.id}
            file={file}
            number={index + 1}
            onRemove={() => removeFile(file, index)}
          />
        ))}
        {removal && remainingCount > 0 && (
          <UndoNotice
            message={t('File removed')}
            onUndo={() => restoreFile(removal.file, removal.index)}
            onDismiss={() => setRemoval(null)}
          />
        )}
        {remainingCount > 0 && (
          <Row canWrap>
            <Button
              canGrow
              label={t('Camera')}
              isDisabled={picking.isPending}
              onPress={() => setIsCameraOpen(true)}
            />
            <Button
              canGrow
              label={t('Library')}
              isDisabled={picking.isPending}
              onPress={() => picking.runAction(() => pickImages(services, remainingCount))}
            />
            <Button
              canGrow
              label={t('PDF')}
              isDisabled={picking.isPending}
              onPress={() => picking.runAction(() => pickPdf(services))}
            />
          </Row>
        )}
      </Column>
      {isCameraOpen && (
        <PageCameraModal
          onCapture={(file) => onChange([...files, file])}
          onClose={() => setIsCameraOpen(false)}
        />
      )}
    </Field>
  );
}
