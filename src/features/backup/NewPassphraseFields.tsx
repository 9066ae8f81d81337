import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { MIN_PASSPHRASE_LENGTH } from '../../domain/backup/passphrase';
import { useTranslator } from '../../ui/LocaleContext';
import { PassphraseField } from './PassphraseField';
import type { NewPassphraseInput } from './passphraseSchemas';

interface NewPassphraseFieldsProps {
  control: Control<NewPassphraseInput, unknown, NewPassphraseInput>;
}

export function NewPassphraseFields({ control }: NewPassphraseFieldsProps): ReactNode {
  const t = useTranslator();
  return (
    <>
      <PassphraseField
        control={control}
        name="passphrase"
        label={t('Passphrase')}
        hint={t('At least {count} characters. Try four words.', { count: MIN_PASSPHRASE_LENGTH })}
      />
      <PassphraseField control={control} name="confirmation" label={t('Passphrase again')} isLast />
    </>
  );
}
