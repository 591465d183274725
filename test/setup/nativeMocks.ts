// The test doubles that these libraries ship for their native parts.
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// The Jest preset reports minor version 0, for which Paper's Chip takes a legacy animation path that logs errors.
jest.requireActual('react-native').Platform.constants.reactNativeVersion.minor = 86;
