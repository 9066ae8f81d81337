import Check from 'lucide-react-native/icons/check';
import Eraser from 'lucide-react-native/icons/eraser';
import type { ReactNode } from 'react';

import { Button } from '../../ui/Button';
import { ErrorNotice } from '../../ui/Notice';
import { Row } from '../../ui/Stacks';
import type { AsyncAction } from '../async/useAsyncAction';

interface SignaturePadActionsProps {
  acceptance: AsyncAction;
  onClear: () => void;
}

export function SignaturePadActions({ acceptance, onClear }: SignaturePadActionsProps): ReactNode {
  return (
    <>
      <ErrorNotice message={acceptance.errorMessage} />
      <Row canWrap>
        <Button
          icon={Eraser}
          label="Clear"
          canGrow
          isDisabled={acceptance.isPending}
          onPress={onClear}
        />
        <Button
          variant="primary"
          icon={Check}
          label="Accept"
          canGrow
          isPending={acceptance.isPending}
          onPress={acceptance.runAction}
        />
      </Row>
    </>
  );
}
