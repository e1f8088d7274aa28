// Stand-ins that every screen needs. Those for single devices live in ./devices and load by themselves.
import 'react-native-gesture-handler/jestSetup';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  useFonts: () => [true, null],
  isLoaded: () => true,
  loadAsync: async () => {},
}));

// FlashList draws only the rows that fit its measured size, which is zero without a screen.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const list = () => ({ x: 0, y: 0, width: 400, height: 4000 });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: list,
    measureFirstChildLayout: list,
    measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 80 }),
  };
});
