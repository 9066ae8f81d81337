import { useLocalSearchParams } from 'expo-router';
import FileX from 'lucide-react-native/icons/file-x';
import { type ReactNode, useState } from 'react';
import { useJobRecord } from '../../../common/job/JobRecordContext';
import { navigateBack } from '../../../common/navigation/routes';
import { listSigningCopies, type SigningCopy } from '../../../domain/certificate/signingCopies';
import { useTranslator } from '../../../ui/LocaleContext';
import { MessageScreen } from '../../../ui/MessageScreen';

/** Renders `children` with the copy that the route names, or a message when there is none. */
export function SigningCopyRoute({
  children,
}: {
  children: (signingCopy: SigningCopy) => ReactNode;
}): ReactNode {
  const t = useTranslator();
  const record = useJobRecord();
  const params = useLocalSearchParams<{ contentHash: string }>();
  // Read once, because issuing a copy removes it from the list while its screen is still open.
  const [signingCopy] = useState(() =>
    listSigningCopies(record).find(({ contentHash }) => contentHash === params.contentHash),
  );
  if (signingCopy) return children(signingCopy);

  return (
    <MessageScreen
      headerTitle={t('Sign on paper')}
      icon={FileX}
      onBack={navigateBack}
      title={t('Nothing is waiting for a signature')}
      message={t("The job's Certificate tab lists every issued version.")}
    />
  );
}
