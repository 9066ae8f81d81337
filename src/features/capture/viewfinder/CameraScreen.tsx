import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import type { ReactNode } from 'react';
import { CameraGate } from '../../../common/camera/CameraGate';
import { useJobRecord } from '../../../common/job/JobRecordContext';
import { navigateBack } from '../../../common/navigation/routes';
import { PHOTO_NAMES } from '../../../domain/photo/photo';
import type { Translator } from '../../../domain/text/translation';
import { Header } from '../../../ui/Header';
import { useTranslator } from '../../../ui/LocaleContext';
import { Screen } from '../../../ui/Screen';
import type { CaptureSession } from '../useCaptureSession';
import type { ShotSequence } from '../useShotSequence';
import { CameraButton } from './CameraButton';
import { useCameraSettings } from './useCameraSettings';
import { Viewfinder } from './Viewfinder';

/** "After 3 of 15, North slope". */
function formatTitle({ kind, pair, pairIndex, pairCount }: ShotSequence, t: Translator): string {
  if (!pair || (pairCount === 1 && !pair.before.caption)) return t(PHOTO_NAMES[kind]);
  const values = { position: pairIndex + 1, pairCount, caption: pair.before.caption };
  return values.caption
    ? t('After {position} of {pairCount},\n{caption}', values)
    : t('After {position} of {pairCount}', values);
}

/** Holds the camera's settings, which outlast a restart of the camera. */
export function CameraScreen({ session }: { session: CaptureSession }): ReactNode {
  const t = useTranslator();
  const { job } = useJobRecord();
  const { pair } = session.shots;
  const { settings, onChangeSettings } = useCameraSettings(pair?.before ?? null);
  const subtitle = pair ? t('Pair {number}', { number: pair.numberText }) : job.clientName;
  return (
    <Screen
      isDark
      isScrollable={false}
      header={
        <Header
          title={formatTitle(session.shots, t)}
          subtitle={pair?.before.caption ? undefined : subtitle}
          onBack={navigateBack}
          actions={
            <CameraButton
              icon={settings.isTorchOn ? Flashlight : FlashlightOff}
              label={t('Torch')}
              isOn={settings.isTorchOn}
              onPress={() => onChangeSettings({ isTorchOn: !settings.isTorchOn })}
            />
          }
        />
      }
    >
      <CameraGate reason={t('The app needs the camera to take photos of your work.')}>
        {/* iOS rejects every capture while one is stuck, so a failure remounts the camera. */}
        <Viewfinder
          key={session.captureFailureCount}
          session={session}
          settings={settings}
          onChangeSettings={onChangeSettings}
        />
      </CameraGate>
    </Screen>
  );
}
