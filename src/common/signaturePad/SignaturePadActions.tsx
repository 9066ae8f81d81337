import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '../../ui/Button';
import { FieldError } from '../../ui/Field';
import { useTranslator } from '../../ui/LocaleContext';
import { Row } from '../../ui/Stacks';
import { Text } from '../../ui/Text';
import type { AsyncAction } from '../async/useAsyncAction';

const MAX_TEXT_HEIGHT = 116;

interface SignaturePadActionsProps {
  consentText: string;
  acceptance: AsyncAction;
  onClear: () => void;
}

export function SignaturePadActions({
  consentText,
  acceptance,
  onClear,
}: SignaturePadActionsProps): ReactNode {
  const t = useTranslator();
  return (
    <>
      <ScrollView style={styles.text} alwaysBounceVertical={false} persistentScrollbar>
        {acceptance.errorMessage !== null && <FieldError message={acceptance.errorMessage} />}
        <Text variant="caption">{consentText}</Text>
      </ScrollView>
      <Row>
        <Button label={t('Clear')} isDisabled={acceptance.isPending} onPress={onClear} />
        <Button
          variant="primary"
          icon={Check}
          label={t('Accept')}
          isPending={acceptance.isPending}
          onPress={acceptance.runAction}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ text: { flex: 1, maxHeight: MAX_TEXT_HEIGHT } });
