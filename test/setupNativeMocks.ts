// Replaces native modules with the mocks that their libraries publish.

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// FlashList 2.0.2's own jestSetup.js is broken, so this gives its layout functions a phone's dimensions.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 60 }),
}));

// A phone's window. The preset's default is wider than any phone.
beforeEach(() => {
  const window = { width: 390, height: 844, scale: 3, fontScale: 1 };
  require('react-native').Dimensions.set({ window, screen: window });
});

require('@testing-library/react-native').configure({ asyncUtilTimeout: 5000 });
