import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import QrCode from 'react-native-qrcode-svg';

import { listTotalDetails } from '../../common/certificate/totalDetails';
import type { Certificate } from '../../domain/certificate/certificate';
import { formatCertificateReference } from '../../domain/certificate/certificateText';
import { getHeadlineTotal } from '../../domain/certificate/certificateTotals';
import { formatFingerprintLines } from '../../domain/seal';
import { DetailList } from '../../ui/DetailList';
import { FullScreenModal } from '../../ui/FullScreenModal';
import { Header } from '../../ui/Header';
import { useLocale, useTranslator } from '../../ui/LocaleContext';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';

const MAX_QR_SIZE = 420;

/** At least four modules for a code of 57 modules or more, which any text over 180 bytes needs. */
const QUIET_ZONE_FRACTION = 0.071;

interface CertificateQrModalProps {
  certificate: Certificate;
  onClose: () => void;
}

export function CertificateQrModal({ certificate, onClose }: CertificateQrModalProps): ReactNode {
  const t = useTranslator();
  const locale = useLocale();
  const [size, setSize] = useState(MAX_QR_SIZE);
  const { content } = certificate.payload;
  const fingerprint = formatFingerprintLines(content.keyFingerprint);
  return (
    <FullScreenModal onClose={onClose}>
      <Screen
        header={
          <Header
            title={t('QR code')}
            subtitle={formatCertificateReference(content, locale)}
            onBack={onClose}
          />
        }
      >
        <View
          accessible
          role="img"
          accessibilityLabel={t('Verification QR code')}
          style={styles.frame}
          onLayout={({ nativeEvent }) => setSize(nativeEvent.layout.width)}
        >
          <QrCode value={certificate.qrText} size={size} quietZone={size * QUIET_ZONE_FRACTION} />
        </View>
        <Text>{t('Scan it with Verify on any phone that has this app.')}</Text>
        <DetailList
          details={[
            { label: t('Client'), value: content.job.clientName },
            ...listTotalDetails([getHeadlineTotal(content)], content.job.currency, locale),
            { label: t('Key fingerprint'), value: fingerprint, isCode: true },
          ]}
        />
      </Screen>
    </FullScreenModal>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_QR_SIZE,
    aspectRatio: 1,
    overflow: 'hidden',
  },
});
