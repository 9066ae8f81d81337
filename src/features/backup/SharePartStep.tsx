import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { Button } from '../../ui/Button';
import { DetailList } from '../../ui/DetailList';
import { EmptyState } from '../../ui/EmptyState';
import { Header } from '../../ui/Header';
import { useTranslator } from '../../ui/LocaleContext';
import { ErrorNotice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import type { SharedPart } from './usePartSharing';

interface SharePartStepProps {
  title: string;
  part: SharedPart;
  onCancel: () => void;
}

/** The share sheet reports nothing, so only the user can say that the file arrived. */
export function SharePartStep({ title, part, onCancel }: SharePartStepProps): ReactNode {
  const t = useTranslator();
  const { file, share, confirmPart } = part;
  return (
    <Screen
      header={<Header title={title} onBack={onCancel} />}
      footer={
        <>
          <ErrorNotice message={share.errorMessage} />
          <Button
            variant="primary"
            label={t('Yes, it arrived')}
            isDisabled={share.isPending || share.errorMessage !== null}
            onPress={confirmPart}
          />
          <Button
            label={t('Share it again')}
            isPending={share.isPending}
            onPress={share.runAction}
          />
        </>
      }
    >
      <EmptyState
        icon={Share}
        title={t('Did the file arrive?')}
        message={t(
          'Wait until the other app has finished saving or sending it. The next file, if any, follows then.',
        )}
      />
      <DetailList details={[{ label: t('File'), value: file.fileName, isCode: true }]} />
    </Screen>
  );
}
