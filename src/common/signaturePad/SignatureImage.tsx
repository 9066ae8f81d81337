import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { SignatureInput } from '../../domain/signature/signature';
import { formatSignatureMethod, formatSigningTime } from '../../domain/signature/signatureText';
import { useLocale } from '../../ui/LocaleContext';
import { Column, Row } from '../../ui/Stacks';
import { StatusChip } from '../../ui/StatusChip';
import { Text } from '../../ui/Text';
import { StrokesImage } from './StrokesImage';

/** The strokes of a signature and how it was made, with the signer's name and the time. */
export function SignatureImage({ signature }: { signature: SignatureInput }): ReactNode {
  const locale = useLocale();
  const { signerName, strokesSvg, method } = signature;
  const methodText = formatSignatureMethod(signature, locale);
  return (
    <Column gap="xs">
      {method !== 'paper' && <StrokesImage signerName={signerName} strokesSvg={strokesSvg} />}
      <Row canWrap isJustified style={styles.caption}>
        <Text variant="bodyStrong">{signerName}</Text>
        <Text variant="caption" color="textSecondary">
          {formatSigningTime(signature, locale)}
        </Text>
      </Row>
      {methodText !== null && <StatusChip tone="info" label={methodText} />}
    </Column>
  );
}

const styles = StyleSheet.create({ caption: { rowGap: 0 } });
