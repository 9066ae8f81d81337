import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { navigateBack } from '../../../common/navigation/routes';
import { Button } from '../../../ui/Button';
import { useTranslator } from '../../../ui/LocaleContext';
import { MaxFontScaleContext } from '../../../ui/MaxFontScaleContext';
import { ErrorNotice, Notice } from '../../../ui/Notice';
import { Column } from '../../../ui/Stacks';
import { MAX_BAR_FONT_SCALE, spacing } from '../../../ui/theme';
import { FailedSaveNotice } from '../saving/FailedSaveNotice';
import type { CaptureSession } from '../useCaptureSession';

/** Covers the bottom of the picture with a failure, or with the end of the After photos. */
export function SessionNotices({
  session: { capture, saveQueue, shots },
}: {
  session: CaptureSession;
}): ReactNode {
  const t = useTranslator();
  const hasSaveFailed = saveQueue.errorMessage !== null;
  return (
    <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>
      <Column gap="xs" style={styles.notices}>
        <ErrorNotice message={capture.errorMessage} />
        {hasSaveFailed && <FailedSaveNotice saveQueue={saveQueue} />}
        {!hasSaveFailed && shots.isFinished && (
          <Notice tone="neutral" message={t('That was the last pair.')}>
            <Button variant="primary" label={t('Done')} onPress={navigateBack} />
          </Notice>
        )}
      </Column>
    </MaxFontScaleContext>
  );
}

const styles = StyleSheet.create({
  notices: { position: 'absolute', left: spacing.sm, right: spacing.sm, bottom: 0 },
});
