import type { ReactNode } from 'react';
import { AttachmentList } from '../../common/attachment/AttachmentList';
import { useJobRecord } from '../../common/job/JobRecordContext';
import { SignatureImage } from '../../common/signaturePad/SignatureImage';
import { listSignedPages } from '../../domain/approval/sealedAttachment';
import type { Signature } from '../../domain/signature/signature';
import { Column } from '../../ui/Stacks';
/** A stored signature, with the returned pages when it was made on paper. */
export function SignatureView({ signature: { payload } }: { signature: Signature }): ReactNode {
  const { attachments } = useJobRecord();
  return (
    <Column gap="sm">
      <SignatureImage signature={payload} />
      <AttachmentList attachments={listSignedPages(attachments, payload)} />
    </Column>
  );
}
