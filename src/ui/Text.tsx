import { type ReactNode, use } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native';

import { MaxFontScaleContext } from './MaxFontScaleContext';
import { type ColorName, colors, type TextVariant, typography } from './theme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
}

export function Text({ variant = 'body', color = 'text', style, ...props }: TextProps): ReactNode {
  return (
    <NativeText
      maxFontSizeMultiplier={use(MaxFontScaleContext)}
      style={[styles.text, typography[variant], { color: colors[color] }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  // Without flexShrink, text in a row overflows instead of wrapping.
  text: { flexShrink: 1, fontVariant: ['tabular-nums'] },
});
