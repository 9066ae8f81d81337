import Bookmark from 'lucide-react-native/icons/bookmark';
import type { ReactNode } from 'react';
import { useAsyncAction } from '../../../common/async/useAsyncAction';
import { FormTextField } from '../../../common/forms/FormFields';
import {
  SAVED_TEXT_SETTINGS,
  type SavedTextName,
} from '../../../domain/certificate/certificateChoices';
import {
  CERTIFICATE_TEXT_LABELS,
  type CertificateTextName,
} from '../../../domain/certificate/certificateText';
import { MAX_TEXT_LENGTHS } from '../../../domain/limits';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectSettings } from '../../../store/sessionSlice';
import { updateSettings } from '../../../store/settingsThunks';
import { Button } from '../../../ui/Button';
import { useTranslator } from '../../../ui/LocaleContext';
import { ErrorNotice } from '../../../ui/Notice';
import { Column } from '../../../ui/Stacks';
import { Text } from '../../../ui/Text';
import type { CertificateForm } from './useCertificateForm';

function isSavedText(name: CertificateTextName): name is SavedTextName {
  return name in SAVED_TEXT_SETTINGS;
}

/** Offers to start later certificates with `text`, or says that they will. */
function SaveTextControl({ name, text }: { name: SavedTextName; text: string }): ReactNode {
  const dispatch = useAppDispatch();
  const t = useTranslator();
  const settingName = SAVED_TEXT_SETTINGS[name];
  const savedText = useAppSelector(selectSettings)[settingName];
  const saving = useAsyncAction(() => dispatch(updateSettings({ [settingName]: text })));

  if (text === '' || text.length > MAX_TEXT_LENGTHS[name]) return null;
  if (text === savedText) {
    return (
      <Text variant="captionStrong" color="success">
        {t('Saved for your next jobs.')}
      </Text>
    );
  }
  return (
    <>
      <ErrorNotice message={saving.errorMessage} />
      <Button
        variant="tertiary"
        icon={Bookmark}
        label={t('Save for next jobs')}
        accessibilityLabel={t('Save for next jobs: {label}', {
          label: t(CERTIFICATE_TEXT_LABELS[name]),
        })}
        isPending={saving.isPending}
        onPress={saving.runAction}
      />
    </>
  );
}

export function CertificateTextField({
  name,
  form,
  choices,
}: CertificateForm & { name: CertificateTextName }): ReactNode {
  const t = useTranslator();

  return (
    <Column gap="xs">
      <FormTextField
        control={form.control}
        name={name}
        label={t(CERTIFICATE_TEXT_LABELS[name])}
        hint={t('Optional. Up to {maxLength} characters.', { maxLength: MAX_TEXT_LENGTHS[name] })}
        content="paragraph"
      />
      {isSavedText(name) && <SaveTextControl name={name} text={choices[name]} />}
    </Column>
  );
}
