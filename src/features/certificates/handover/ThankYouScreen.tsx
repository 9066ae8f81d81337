import BadgeCheck from 'lucide-react-native/icons/badge-check';
import type { ReactNode } from 'react';
import { CaptionedPhotoRow } from '../../../common/certificate/CaptionedPhotoRow';
import { ClientScreen } from '../../../common/clientScreen/ClientScreen';
import { useJobRecord } from '../../../common/job/JobRecordContext';
import type { CertificateContent } from '../../../domain/certificate/certificate';
import {
  listFrontPagePhotos,
  resolveSnapshots,
} from '../../../domain/certificate/certificatePhotos';
import { indexById } from '../../../domain/job/recordEntries';
import { EmptyState } from '../../../ui/EmptyState';
import { useTranslator } from '../../../ui/LocaleContext';

interface ThankYouScreenProps {
  content: CertificateContent;
  /** In the contractor's language. */
  exitButton: ReactNode;
}

export function ThankYouScreen({ content, exitButton }: ThankYouScreenProps): ReactNode {
  const t = useTranslator();
  const photos = resolveSnapshots(indexById(useJobRecord().photos), listFrontPagePhotos(content));
  const { businessName } = content.business;

  return (
    <ClientScreen title={businessName} footer={exitButton}>
      <EmptyState
        icon={BadgeCheck}
        title={t('Signed. Thank you.')}
        message={t('Please hand the phone back, and {businessName} will send your sealed copy.', {
          businessName,
        })}
      />
      <CaptionedPhotoRow photos={photos} />
    </ClientScreen>
  );
}
