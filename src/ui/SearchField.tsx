import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import { inputStyles } from './Field';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { useTranslator } from './LocaleContext';
import { Row } from './Stacks';
import { colors, MAX_BAR_FONT_SCALE, typography } from './theme';

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, value, onChangeText }: SearchFieldProps): ReactNode {
  const t = useTranslator();
  return (
    <Row style={[inputStyles.box, styles.box]}>
      <Icon icon={Search} color="textSecondary" />
      <TextInput
        role="searchbox"
        accessibilityLabel={label}
        placeholder={label}
        placeholderTextColor={colors.textSecondary}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        value={value}
        onChangeText={onChangeText}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon={X}
          accessibilityLabel={t('Clear search')}
          onPress={() => onChangeText('')}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  box: { paddingEnd: 0 },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    color: colors.text,
    fontSize: typography.body.fontSize,
  },
});
