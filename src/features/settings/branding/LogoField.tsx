import ImagePlus from 'lucide-react-native/icons/image-plus';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAsyncAction } from '../../../common/async/useAsyncAction';
import { createLogoUri } from '../../../domain/profile/branding';
import { useServices } from '../../../services/ServicesContext';
import { Button } from '../../../ui/Button';
import { useTranslator } from '../../../ui/LocaleContext';
import { Notice } from '../../../ui/Notice';
import { Section } from '../../../ui/Section';
import { Row } from '../../../ui/Stacks';
import { UncachedImage } from '../../../ui/UncachedImage';
import { pickLogo } from './pickLogo';

const PREVIEW_HEIGHT = 72;

interface LogoFieldProps {
  logoPngBase64: string | null;
  onChange: (logoPngBase64: string | null) => void;
}

export function LogoField({ logoPngBase64, onChange }: LogoFieldProps): ReactNode {
  const t = useTranslator();
  const services = useServices();
  const picking = useAsyncAction(async () => {
    const pickedLogo = await pickLogo(services);
    if (pickedLogo) onChange(pickedLogo);
  }, t('This image could not be read. Choose a PNG or JPEG.'));
  return (
    <Section title={t('Logo')} gap="md">
      {logoPngBase64 !== null && (
        <UncachedImage
          uri={createLogoUri(logoPngBase64)}
          accessibilityLabel={t('Your logo')}
          contentFit="contain"
          style={styles.preview}
        />
      )}
      {picking.errorMessage !== null && <Notice tone="danger" message={picking.errorMessage} />}
      <Row canWrap>
        <Button
          icon={ImagePlus}
          label={logoPngBase64 ? t('Change logo') : t('Choose logo')}
          isPending={picking.isPending}
          onPress={picking.runAction}
          canGrow
        />
        {logoPngBase64 !== null && (
          <Button label={t('Remove logo')} onPress={() => onChange(null)} canGrow />
        )}
      </Row>
    </Section>
  );
}

const styles = StyleSheet.create({
  preview: { height: PREVIEW_HEIGHT },
});
