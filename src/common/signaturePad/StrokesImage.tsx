import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { SIGNATURE_VIEW_BOX, type SignatureInput } from '../../domain/signature/signature';
import { useTranslator } from '../../ui/LocaleContext';
import { borderWidths, colors } from '../../ui/theme';
import { StrokesPath } from './StrokesPath';

const VIEW_BOX = `0 0 ${SIGNATURE_VIEW_BOX.width} ${SIGNATURE_VIEW_BOX.height}`;
const STROKE_WIDTH = 5;
const IMAGE_HEIGHT = 88;

export function StrokesImage({
  signerName,
  strokesSvg,
}: Pick<SignatureInput, 'signerName' | 'strokesSvg'>): ReactNode {
  const t = useTranslator();
  return (
    <View
      accessible
      role="img"
      accessibilityLabel={t('Signature of {name}', { name: signerName })}
      style={styles.image}
    >
      <Svg width="100%" height="100%" viewBox={VIEW_BOX}>
        <StrokesPath pathData={strokesSvg} strokeWidth={STROKE_WIDTH} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  image: { height: IMAGE_HEIGHT, borderBottomWidth: borderWidths.thin, borderColor: colors.text },
});
