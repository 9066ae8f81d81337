import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { CameraMessage } from '../../common/camera/CameraMessage';
import { useJobRecord } from '../../common/job/JobRecordContext';
import { navigateBack } from '../../common/navigation/routes';
import { Button } from '../../ui/Button';
import { Header } from '../../ui/Header';
import { Screen } from '../../ui/Screen';
import { CaptureFlow } from './CaptureFlow';
import { parseCaptureRequest } from './captureRequest';

export function CaptureScreen(): ReactNode {
  const { photos } = useJobRecord();
  const request = parseCaptureRequest(useLocalSearchParams(), photos);

  if (request) {
    // A link can change the parameters of the open route. The key then restarts the flow.
    const flowKey = [request.kind, request.before?.id, request.photoId].join();
    return <CaptureFlow key={flowKey} request={request} />;
  }
  return (
    <Screen isDark isScrollable={false} header={<Header title="Camera" onBack={navigateBack} />}>
      <CameraMessage
        title="This photo cannot be taken"
        message="Its Before photo was deleted, or the link is not valid. Start again from the job."
      >
        <Button variant="primary" label="Go back" onPress={navigateBack} />
      </CameraMessage>
    </Screen>
  );
}
