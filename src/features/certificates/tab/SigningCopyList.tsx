import { router } from 'expo-router';
import Paperclip from 'lucide-react-native/icons/paperclip';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { ConfirmActionButton } from '../../../common/async/ConfirmActionButton';
import { useJobRecord } from '../../../common/job/JobRecordContext';
import { getSigningCopyUrl } from '../../../common/navigation/certificateUrls';
import type { SigningCopy } from '../../../domain/certificate/signingCopies';
import { useAppDispatch } from '../../../store/hooks';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { useTranslator } from '../../../ui/LocaleContext';
import { Text } from '../../../ui/Text';
import { cancelSigningCopy } from '../paper/paperThunks';
import { SigningCopySummary } from '../paper/SigningCopySummary';

interface SigningCopyListProps {
  signingCopies: readonly SigningCopy[];
  /** The copy whose signed page the tab's main button attaches. */
  mainCopy: SigningCopy | undefined;
}

/** Newest first. */
export function SigningCopyList({ signingCopies, mainCopy }: SigningCopyListProps): ReactNode {
  const dispatch = useAppDispatch();
  const t = useTranslator();
  const { job } = useJobRecord();

  return [...signingCopies].reverse().map((signingCopy, index) => {
    const openRoute = (subpath: 'send' | 'attach'): void =>
      router.navigate(getSigningCopyUrl(job.id, signingCopy.contentHash, subpath));
    return (
      <Card key={signingCopy.contentHash}>
        <Text variant="heading">
          {index === 0 ? t("Waiting for the client's signed page") : t('An earlier copy')}
        </Text>
        <SigningCopySummary signingCopy={signingCopy} />
        <Button icon={Send} label={t('Send this copy')} onPress={() => openRoute('send')} />
        {signingCopy !== mainCopy && (
          <Button
            icon={Paperclip}
            label={t('The client signed this copy')}
            onPress={() => openRoute('attach')}
          />
        )}
        <ConfirmActionButton
          label={t('Cancel this copy')}
          title={t('Stop waiting for this copy?')}
          message={t(
            'You will not be able to attach its signed page. If the client has it, tell them not to sign it.',
          )}
          confirmLabel={t('Stop waiting')}
          cancelLabel={t('Keep waiting')}
          onConfirm={() => dispatch(cancelSigningCopy(signingCopy))}
        />
      </Card>
    );
  });
}
