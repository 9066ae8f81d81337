import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { SIGNATURE_VIEW_BOX, type SignatureInput } from '../../domain/signature/signature';
import { formatLocalTime } from '../../domain/time';
import { useLocale } from '../../ui/LocaleContext';
import { Column, Row } from '../../ui/Stacks';
import { Text } from '../../ui/Text';
import { borderWidths, colors } from '../../ui/theme';
import { StrokesPath } from './StrokesPath';

const VIEW_BOX = `0 0 ${SIGNATURE_VIEW_BOX.width} ${SIGNATURE_VIEW_BOX.height}`;
const STROKE_WIDTH = 5;
const IMAGE_HEIGHT = 88;

/** The strokes of a signature, above the signer's name and the time. */
export function SignatureImage({ signature }: { signature: SignatureInput }): ReactNode {
  const locale = useLocale();
  const { signerName, strokesSvg, signedAtUtc, utcOffsetMinutes } = signature;
  return (
    <Column gap="xs">
      <View
        accessible
        role="img"
        accessibilityLabel={`Signature of ${signerName}`}
        style={styles.image}
      >
        <Svg width="100%" height="100%" viewBox={VIEW_BOX}>
          <StrokesPath pathData={strokesSvg} strokeWidth={STROKE_WIDTH} />
        </Svg>
      </View>
      <Row canWrap isJustified style={styles.caption}>
        <Text variant="bodyStrong">{signerName}</Text>
        <Text variant="caption" color="textSecondary">
          {formatLocalTime(signedAtUtc, utcOffsetMinutes, locale)}
        </Text>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  image: { height: IMAGE_HEIGHT, borderBottomWidth: borderWidths.thin, borderColor: colors.text },
  caption: { rowGap: 0 },
});
