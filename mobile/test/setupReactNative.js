require('react-native-gesture-handler/jestSetup');
require('@shopify/flash-list/jestSetup');
require('react-native-reanimated').setUpTests();
require('./ignoreLibraryWarnings');

// Testing Library's hook yields to the event loop before it unmounts, which lets a component's due
// timer set state outside `act`. This hook runs first.
afterEach(require('@testing-library/react-native/pure').cleanupAsync);

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));
