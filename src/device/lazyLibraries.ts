/* eslint-disable @typescript-eslint/no-require-imports -- A static import would run at launch. */
import type * as SkiaPackage from '@shopify/react-native-skia';
import type * as CompressorPackage from 'react-native-compressor';
import type * as SharePackage from 'react-native-share';

// These packages call native code at their top level, which can throw. Loaded on first use, each
// can fail only its own feature, and not the launch.

function loadLibrary(requireLibrary: () => unknown): unknown {
  const loadErrors: unknown[] = [];
  const globalHandler = ErrorUtils.getGlobalHandler();
  // Metro does not throw an error in a module's top level. It passes it to this handler as fatal.
  ErrorUtils.setGlobalHandler((error) => loadErrors.push(error));
  try {
    const library = requireLibrary();
    if (loadErrors.length > 0) throw loadErrors[0];
    return library;
  } finally {
    ErrorUtils.setGlobalHandler(globalHandler);
  }
}

export function loadCompressorPackage(): typeof CompressorPackage {
  return loadLibrary(() => require('react-native-compressor')) as typeof CompressorPackage;
}

export function loadSharePackage(): typeof SharePackage {
  return loadLibrary(() => require('react-native-share')) as typeof SharePackage;
}

export function loadSkiaPackage(): typeof SkiaPackage {
  return loadLibrary(() => require('@shopify/react-native-skia')) as typeof SkiaPackage;
}
