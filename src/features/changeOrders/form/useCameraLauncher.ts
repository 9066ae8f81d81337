import { router } from 'expo-router';
import { Keyboard } from 'react-native';
import { useJobRecord } from '../../../common/job/JobRecordContext';
import { getUnexpectedCaptureUrl } from '../../../common/navigation/captureUrls';
import { useServices } from '../../../services/ServicesContext';
import type { ChangeOrderFormMethods } from './useChangeOrderForm';

/** Returns a function that opens the camera for one more photo of the form's change order. */
export function useCameraLauncher(form: ChangeOrderFormMethods): () => void {
  const { crypto } = useServices();
  const { job } = useJobRecord();
  return () => {
    const photoId = crypto.randomUUID();
    // The id enters the draft first, so a kept photo is attached even if the process is killed.
    form.setValue('photoIds', [...form.getValues('photoIds'), photoId]);
    Keyboard.dismiss();
    router.navigate(getUnexpectedCaptureUrl(job.id, photoId));
  };
}
