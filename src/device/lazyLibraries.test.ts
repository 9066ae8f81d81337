import { createDeviceServices } from './createDeviceServices';
import { loadSharePackage } from './lazyLibraries';

/** Reports a failure of a module's top level as Metro does. */
function mockFailingModule() {
  const { reportFatalError } = ErrorUtils as unknown as {
    reportFatalError: (error: Error) => void;
  };
  reportFatalError(new Error('The native module failed to install'));
}

jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-image-manipulator', () => ({}));
jest.mock('expo-sensors', () => ({}));
jest.mock('react-native-quick-crypto', () => ({}));
jest.mock('react-native-webview', () => ({}));
jest.mock('@shopify/react-native-skia', () => mockFailingModule());
jest.mock('react-native-compressor', () => mockFailingModule());
jest.mock('react-native-share', () => mockFailingModule());

it('creates the services although no lazy library can load', () => {
  expect(createDeviceServices).not.toThrow();
});

it("rejects a feature's call with its library's load error", async () => {
  await expect(createDeviceServices().images.loadSkia()).rejects.toThrow('failed to install');
});

it('restores the global error handler after a failed load', () => {
  const expectedHandler = ErrorUtils.getGlobalHandler();

  expect(loadSharePackage).toThrow('failed to install');

  expect(ErrorUtils.getGlobalHandler()).toBe(expectedHandler);
});
