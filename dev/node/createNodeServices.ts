import path from 'node:path';
import { noop } from 'es-toolkit';

import type { Services } from '../../src/services/Services';
import type { Composer } from '../../src/services/sharing';
import { systemClock } from '../../src/services/systemClock';
import { createDirectoryAccess } from '../directoryAccess';
import { calculateSha256 } from './calculateSha256';
import { convertToJpeg } from './convertToJpeg';
import { nodeCodecs } from './nodeCodecs';
import { createNodeFileSystem } from './nodeFileSystem';
import { createNodeKeyValueStore } from './nodeKeyValueStore';
import { readQrTexts } from './readQrCodes';
import { resizeJpeg } from './resizeJpeg';

function createUnsupported(memberName: string): () => never {
  return () => {
    throw new Error(`services.${memberName} is not available in Node`);
  };
}

function createUnavailableComposer(composerName: string): Composer {
  return {
    isAvailable: () => Promise.resolve(false),
    composeMessage: createUnsupported(`sharing.${composerName}.composeMessage`),
  };
}

/** Services for scripts, with all storage under `rootDirectory`. Those that need a phone throw. */
export function createNodeServices(rootDirectory: string): Services {
  const fileSystem = createNodeFileSystem(rootDirectory);
  return {
    crypto,
    calculateSha256,
    codecs: nodeCodecs,
    secureStore: createNodeKeyValueStore(path.join(rootDirectory, 'secure-store')),
    keyValueStore: createNodeKeyValueStore(path.join(rootDirectory, 'key-value-store')),
    fileSystem,
    camera: {
      getPermission: createUnsupported('camera.getPermission'),
      requestPermission: createUnsupported('camera.requestPermission'),
      CameraView: createUnsupported('camera.CameraView'),
      QrScannerView: createUnsupported('camera.QrScannerView'),
    },
    qrReader: { readQrTexts: async (uri) => readQrTexts(await fileSystem.readFile(uri)) },
    location: {
      getPermission: createUnsupported('location.getPermission'),
      requestPermission: createUnsupported('location.requestPermission'),
      watchPosition: createUnsupported('location.watchPosition'),
    },
    motion: { watchMotion: createUnsupported('motion.watchMotion') },
    haptics: { playTick: () => Promise.resolve() },
    images: {
      resizeJpeg,
      async loadSkia() {
        const { loadSkia } = await import('./loadSkia');
        return loadSkia();
      },
      clearCaches: () => Promise.resolve(),
    },
    photoLibrary: {
      pickPhotos: createUnsupported('photoLibrary.pickPhotos'),
      takePendingPhotos: () => Promise.resolve([]),
      convertToJpeg: (uri, options) => convertToJpeg(fileSystem, uri, options),
    },
    printer: {
      async printPdf(html, paperSize) {
        // Imported on first use: loading Playwright needs WebAssembly, which `--jitless` disables.
        const { printPdf } = await import('./printPdf');
        return printPdf(html, paperSize);
      },
      HtmlPreview: createUnsupported('printer.HtmlPreview'),
    },
    sharing: {
      textComposer: createUnavailableComposer('textComposer'),
      emailComposer: createUnavailableComposer('emailComposer'),
      openShareSheet: createUnsupported('sharing.openShareSheet'),
      shareImages: createUnsupported('sharing.shareImages'),
    },
    filePicker: {
      ...createDirectoryAccess(fileSystem),
      pickFile: createUnsupported('filePicker.pickFile'),
      pickFiles: createUnsupported('filePicker.pickFiles'),
      pickDirectory: createUnsupported('filePicker.pickDirectory'),
      copyToPickedDirectory: createUnsupported('filePicker.copyToPickedDirectory'),
    },
    DatePicker: createUnsupported('DatePicker'),
    links: {
      openUrl: createUnsupported('links.openUrl'),
      openMap: createUnsupported('links.openMap'),
    },
    clock: systemClock,
    appLock: {
      hasPasscode: () => Promise.resolve(false),
      authenticate: createUnsupported('appLock.authenticate'),
      setAppSwitcherProtection: createUnsupported('appLock.setAppSwitcherProtection'),
      watchAppState: createUnsupported('appLock.watchAppState'),
      watchSystemScreenClose: createUnsupported('appLock.watchSystemScreenClose'),
    },
    system: {
      getLocaleInfo: () => ({ locale: 'en-US', regionCode: 'US', tempUnit: 'F' }),
      getBuildTimeMs: () => 0,
      getVersionText: () => `(Node ${process.version})`,
      shareText: createUnsupported('system.shareText'),
      keepScreenAwake: () => noop,
      openSettings: createUnsupported('system.openSettings'),
      watchForeground: createUnsupported('system.watchForeground'),
    },
  };
}
