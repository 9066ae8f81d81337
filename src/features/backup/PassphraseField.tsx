import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { type ReactNode, useState } from 'react';
import { type FieldValues, useWatch } from 'react-hook-form';

import { type FieldBinding, FormTextField } from '../../common/forms/FormFields';
import { IconButton } from '../../ui/IconButton';
import { useTranslator } from '../../ui/LocaleContext';
import { Column } from '../../ui/Stacks';
import { Text } from '../../ui/Text';
import type { TextFieldProps } from '../../ui/TextField';

type PassphraseFieldProps = Pick<TextFieldProps, 'label' | 'hint' | 'isLast'>;

/**
 * Shows the passphrase below the input on request. The input itself stays secure, so the keyboard
 * neither learns the words nor replaces their punctuation.
 */
export function PassphraseField<Input extends FieldValues, Output>(
  props: FieldBinding<Input, Output> & PassphraseFieldProps,
): ReactNode {
  const { label } = props;
  const t = useTranslator();
  const passphrase: string = useWatch({ control: props.control, name: props.name });
  const [isShown, setIsShown] = useState(false);
  const toggle = (
    <IconButton
      icon={isShown ? EyeOff : Eye}
      accessibilityLabel={isShown ? t('Hide {label}', { label }) : t('Show {label}', { label })}
      onPress={() => setIsShown(!isShown)}
    />
  );
  return (
    <Column gap="xs">
      <FormTextField {...props} content="passphrase" accessory={toggle} />
      {isShown && (
        <Text variant="caption" color="textSecondary">
          {t('You typed:')} <Text variant="code">{passphrase}</Text>
        </Text>
      )}
    </Column>
  );
}
