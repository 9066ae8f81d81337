import type { ReactNode } from 'react';
import { CaptionedPhotoRow } from '../../../common/certificate/CaptionedPhotoRow';
import { useJobRecord } from '../../../common/job/JobRecordContext';
import type { CertificateContent } from '../../../domain/certificate/certificate';
import {
  listFrontPagePhotos,
  resolveSnapshots,
} from '../../../domain/certificate/certificatePhotos';
import { indexById } from '../../../domain/job/recordEntries';

export function WorkPhotos({ content }: { content: CertificateContent }): ReactNode {
  const photos = resolveSnapshots(indexById(useJobRecord().photos), listFrontPagePhotos(content));
  return <CaptionedPhotoRow photos={photos} />;
}
