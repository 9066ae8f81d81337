import PenLine from 'lucide-react-native/icons/pen-line';
import { type ReactNode, useState } from 'react';

import { useJobRecord } from '../../../common/job/JobRecordContext';
import { SignaturePadModal } from '../../../common/signaturePad/SignaturePadModal';
import { getDefaultContractorName } from '../../../domain/signature/signatureLookup';
import { useAppDispatch } from '../../../store/hooks';
import { Button } from '../../../ui/Button';
import { countersignChangeOrders } from './signingThunks';

interface CountersignButtonProps {
  clientSignatureId: string;
  variant: 'primary' | 'secondary';
}

/** Opens the contractor's pad and stores the countersignature. */
export function CountersignButton({
  clientSignatureId,
  variant,
}: CountersignButtonProps): ReactNode {
  const dispatch = useAppDispatch();
  const { job, signatures } = useJobRecord();
  const [isPadOpen, setIsPadOpen] = useState(false);

  return (
    <>
      <Button
        variant={variant}
        icon={PenLine}
        label="Countersign"
        onPress={() => setIsPadOpen(true)}
      />
      {isPadOpen && (
        <SignaturePadModal
          role="contractor"
          defaultSignerName={getDefaultContractorName(signatures)}
          summary="Countersign"
          onAccept={async (input) => {
            await dispatch(countersignChangeOrders(job.id, clientSignatureId, input));
            setIsPadOpen(false);
          }}
          onCancel={() => setIsPadOpen(false)}
        />
      )}
    </>
  );
}
