import { cleanupAsync, configure } from '@testing-library/react-native/pure';

// Jest has no native views, so each UI library runs on the mock that it publishes.
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual<object>('react-native-keyboard-controller/jest'),
);

// Jest performs no layout. These sizes give FlashList a viewport of nine rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const viewportLayout = { x: 0, y: 0, width: 400, height: 900 };
  return {
    ...jest.requireActual<object>('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => viewportLayout,
    measureFirstChildLayout: () => viewportLayout,
    measureItemLayout: () => ({ ...viewportLayout, height: 100 }),
  };
});

// The first render in a file also loads its modules, which is slow on a busy machine.
configure({ asyncUtilTimeout: 10_000 });

// The automatic cleanup yields to the event loop before it unmounts, so pending effects and loads
// would update the app outside act(). The "pure" entry point registers no hook, so this runs first.
afterEach(cleanupAsync);

// React captures a stack for every element, and Jest raises its depth from 10 to 100.
Error.stackTraceLimit = 10;

// The preset's mock records every call, and React reads the time for every component.
performance.now = () => Date.now();
