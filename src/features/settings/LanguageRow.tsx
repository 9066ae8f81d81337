import Languages from 'lucide-react-native/icons/languages';
import { type ReactNode, useState } from 'react';

import { useAsyncAction } from '../../common/async/useAsyncAction';
import { type Language, LANGUAGE_NAMES, LANGUAGES } from '../../domain/text/language';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectAppLanguage } from '../../store/sessionSlice';
import { updateSettings } from '../../store/settingsThunks';
import type { Option } from '../../ui/ChoiceGroup';
import { useTranslator } from '../../ui/LocaleContext';
import { NavigationRow } from '../../ui/NavigationRow';
import { ErrorNotice } from '../../ui/Notice';
import { OptionPickerModal } from '../../ui/OptionPickerModal';

type LanguageOption = Option<Language | 'system'>;

export function LanguageRow(): ReactNode {
  const t = useTranslator();
  const dispatch = useAppDispatch();
  const appLanguage = useAppSelector(selectAppLanguage);
  const [isOpen, setIsOpen] = useState(false);
  const save = useAsyncAction(({ value }: LanguageOption) => {
    setIsOpen(false);
    return dispatch(updateSettings({ appLanguage: value === 'system' ? null : value }));
  });
  const systemLabel = t('Same as the phone');
  const options: LanguageOption[] = [
    { value: 'system', label: systemLabel },
    ...LANGUAGES.map((language) => ({ value: language, label: LANGUAGE_NAMES[language] })),
  ];

  return (
    <>
      <NavigationRow
        icon={Languages}
        label={t('Language')}
        detail={appLanguage ? LANGUAGE_NAMES[appLanguage] : systemLabel}
        onPress={() => setIsOpen(true)}
      />
      <ErrorNotice message={save.errorMessage} />
      {isOpen && (
        <OptionPickerModal
          title={t('Language')}
          options={options}
          value={appLanguage ?? 'system'}
          onSelect={save.runAction}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
