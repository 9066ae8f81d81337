import { type ReactNode, type Ref, useState } from 'react';
import { Platform, StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { Field, type FieldProps, inputStyles } from './Field';
import { Row } from './Stacks';
import { colors, sizes, spacing, typography } from './theme';

/** The keyboard, capitalization and correction that suit each kind of content. */
const CONTENT_PROPS = {
  sentence: { autoCapitalize: 'sentences' },
  paragraph: {
    autoCapitalize: 'sentences',
    multiline: true,
    returnKeyType: 'default',
    submitBehavior: 'newline',
    onSubmitEditing: undefined,
  },
  name: { autoCapitalize: 'words', autoCorrect: false },
  code: { autoCapitalize: 'characters', autoCorrect: false },
  unit: { autoCapitalize: 'none', autoCorrect: false },
  phone: { inputMode: 'tel' },
  email: { inputMode: 'email', autoCapitalize: 'none', autoCorrect: false },
  decimal: { inputMode: 'decimal' },
  // A decimal keypad has no slash or space. Android's phone keypad has both, and both separators.
  fraction: {
    keyboardType: Platform.select({ ios: 'numbers-and-punctuation', default: 'phone-pad' }),
    autoCapitalize: 'none',
    autoCorrect: false,
  },
  integer: { inputMode: 'numeric' },
  passphrase: { secureTextEntry: true, autoCapitalize: 'none', autoCorrect: false },
} satisfies Record<string, TextInputProps>;

const NEXT_KEY_PROPS: TextInputProps = {
  returnKeyType: 'next',
  submitBehavior: 'submit',
  onSubmitEditing: () => KeyboardController.setFocusTo('next'),
};

const DONE_KEY_PROPS: TextInputProps = { returnKeyType: 'done', submitBehavior: 'blurAndSubmit' };

export interface TextFieldProps extends FieldProps {
  content: keyof typeof CONTENT_PROPS;
  value: string;
  onChangeText: (text: string) => void;
  placeholder?: string;
  autoFocus?: boolean;
  /** The return key closes the keyboard instead of moving to the next field. */
  isLast?: boolean;
  /** A control beside the input. */
  accessory?: ReactNode;
  inputRef?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  errorMessage,
  content,
  isLast = false,
  accessory,
  inputRef,
  ...inputProps
}: TextFieldProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  // An iOS keypad has no return key. React Native adds a bar for it, and Done there closes it.
  const hasKeypad = ['phone', 'decimal', 'integer'].includes(content);
  return (
    <Field label={label} hint={hint} errorMessage={errorMessage}>
      <Row>
        <TextInput
          ref={inputRef}
          accessibilityLabel={label}
          accessibilityHint={errorMessage ?? hint}
          autoComplete="off"
          placeholderTextColor={colors.outline}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[
            inputStyles.box,
            styles.input,
            content === 'paragraph' && styles.multiline,
            isFocused && inputStyles.focused,
            !!errorMessage && inputStyles.invalid,
          ]}
          {...(isLast || hasKeypad ? DONE_KEY_PROPS : NEXT_KEY_PROPS)}
          {...CONTENT_PROPS[content]}
          {...inputProps}
        />
        {accessory}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    paddingVertical: spacing.md,
    color: colors.text,
    fontSize: typography.body.fontSize,
  },
  multiline: { minHeight: sizes.touchTarget * 2, textAlignVertical: 'top' },
});
