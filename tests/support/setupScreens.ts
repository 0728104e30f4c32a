import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => jest.requireActual('react-native-reanimated/mock'));

// Jest has no layout engine. These sizes give a list a viewport of 30 rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 3000 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 3000 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 100 }),
}));
