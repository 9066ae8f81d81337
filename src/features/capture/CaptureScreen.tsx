import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { CameraMessage } from '../../common/camera/CameraMessage';
import { useJobRecord } from '../../common/job/JobRecordContext';
import { navigateBack } from '../../common/navigation/routes';
import { Button } from '../../ui/Button';
import { Header } from '../../ui/Header';
import { useTranslator } from '../../ui/LocaleContext';
import { Screen } from '../../ui/Screen';
import { CaptureFlow } from './CaptureFlow';
import { parseCaptureRequest } from './captureRequest';
import { type SaveQueue, useSaveQueue } from './saving/useSaveQueue';

function RequestedCapture({
  params,
  saveQueue,
}: {
  params: unknown;
  saveQueue: SaveQueue;
}): ReactNode {
  const t = useTranslator();
  const { photos } = useJobRecord();
  // Parsed once, because each saved After photo changes which pairs are open.
  const [request] = useState(() => parseCaptureRequest(params, photos));

  if (request) return <CaptureFlow request={request} saveQueue={saveQueue} />;
  return (
    <Screen
      isDark
      isScrollable={false}
      header={<Header title={t('Camera')} onBack={navigateBack} />}
    >
      <CameraMessage
        title={t('This photo cannot be taken')}
        message={t(
          'No Before photo is waiting for it, or the link is not valid. Start again from the job.',
        )}
      >
        <Button variant="primary" label={t('Go back')} onPress={navigateBack} />
      </CameraMessage>
    </Screen>
  );
}

export function CaptureScreen(): ReactNode {
  const params = useLocalSearchParams();
  const saveQueue = useSaveQueue();
  // A link can change the parameters of the open route. The key then restarts all but the queue.
  const flowKey = [params.kind, params.pairId, params.photoId].join();
  return <RequestedCapture key={flowKey} params={params} saveQueue={saveQueue} />;
}
