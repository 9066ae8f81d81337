import { webcrypto } from 'node:crypto';
import { noop } from 'es-toolkit';

import { calculateSha256 } from '../../dev/node/calculateSha256';
import { nodeCodecs } from '../../dev/node/nodeCodecs';
import type { MotionSample, PositionFix } from '../../src/domain/pose/sensorSamples';
import type { Images } from '../../src/services/images';
import type { Links } from '../../src/services/links';
import type { DatePickerProps } from '../../src/services/pickers';
import type { HtmlPreviewProps, Printer } from '../../src/services/printer';
import type { QrReader } from '../../src/services/qrReader';
import type { Services } from '../../src/services/Services';
import type { Composer, Sharing } from '../../src/services/sharing';
import type { System } from '../../src/services/system';
import { createFakeAppLock } from './fakeAppLock';
import { createFakeCamera } from './fakeCamera';
import { createFakeClock } from './fakeClock';
import { FakeEventSource } from './FakeEventSource';
import { createFakeFilePicker } from './fakeFilePicker';
import { FakeFileSystem } from './FakeFileSystem';
import { createFakeJpeg } from './fakeJpeg';
import { FakeKeyValueStore } from './FakeKeyValueStore';
import { createFakePermission } from './fakePermission';
import { createFakePhotoLibrary } from './fakePhotoLibrary';
import { FakeView } from './FakeView';

/** `jest.fn`, typed from the service call that it stands in for. */
function createMock<Call extends (...args: never[]) => unknown>(
  implementation: (...args: Parameters<Call>) => ReturnType<Call>,
) {
  return jest.fn(implementation);
}

function createFakeComposer() {
  return {
    isAvailable: createMock<Composer['isAvailable']>(() => Promise.resolve(true)),
    composeMessage: createMock<Composer['composeMessage']>(() => Promise.resolve('unknown')),
  };
}

function HtmlPreview(props: HtmlPreviewProps) {
  return <FakeView testID="html-preview" {...props} />;
}

function DatePicker(props: DatePickerProps) {
  return <FakeView testID="date-picker" {...props} />;
}

/** One phone, in memory. Cryptography is real. */
export function createFakeServices() {
  const fileSystem = new FakeFileSystem();
  const fixes = new FakeEventSource<PositionFix>();
  const samples = new FakeEventSource<MotionSample>();
  const foregroundChanges = new FakeEventSource<boolean>();
  const services = {
    crypto: webcrypto as Crypto,
    calculateSha256,
    codecs: nodeCodecs,
    secureStore: new FakeKeyValueStore(),
    keyValueStore: new FakeKeyValueStore(),
    fileSystem,
    camera: createFakeCamera(fileSystem),
    qrReader: { readQrTexts: createMock<QrReader['readQrTexts']>(() => Promise.resolve([])) },
    location: { ...createFakePermission(), watchPosition: fixes.addListener, fixes },
    motion: { watchMotion: samples.addListener, samples },
    haptics: { playTick: jest.fn(() => Promise.resolve()) },
    images: {
      resizeJpeg: createMock<Images['resizeJpeg']>(async (uri) => {
        await fileSystem.readFile(uri);
        return createFakeJpeg();
      }),
      loadSkia: createMock<Images['loadSkia']>(() =>
        Promise.reject(new Error('Drawing requires createImagingServices()')),
      ),
      clearCaches: createMock<Images['clearCaches']>(() => Promise.resolve()),
    },
    photoLibrary: createFakePhotoLibrary(fileSystem),
    printer: {
      printPdf: createMock<Printer['printPdf']>((html) =>
        Promise.resolve(nodeCodecs.convertToBytes(`%PDF-1.4\n${html}`, 'utf8')),
      ),
      HtmlPreview,
    },
    sharing: {
      textComposer: createFakeComposer(),
      emailComposer: createFakeComposer(),
      openShareSheet: createMock<Sharing['openShareSheet']>(() => Promise.resolve()),
      shareImages: createMock<Sharing['shareImages']>(() => Promise.resolve()),
    },
    filePicker: createFakeFilePicker(fileSystem),
    DatePicker,
    links: {
      openUrl: createMock<Links['openUrl']>(() => Promise.resolve()),
      openMap: createMock<Links['openMap']>(() => Promise.resolve()),
    },
    clock: createFakeClock(),
    appLock: createFakeAppLock(),
    system: {
      getLocaleInfo: createMock<System['getLocaleInfo']>(() => ({
        locale: 'en-US',
        regionCode: 'US',
        tempUnit: 'C',
      })),
      getBuildTimeMs: () => Date.parse('2027-01-01T12:00:00.000Z'),
      getVersionText: () => '1.0.0 (Jest)',
      shareText: createMock<System['shareText']>(() => Promise.resolve()),
      keepScreenAwake: () => noop,
      openSettings: createMock<System['openSettings']>(() => Promise.resolve()),
      watchForeground: foregroundChanges.addListener,
      foregroundChanges,
    },
  };
  return services satisfies Services;
}

export type FakeServices = ReturnType<typeof createFakeServices>;
