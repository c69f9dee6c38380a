import { jest } from '@jest/globals';

const SCREEN = { x: 0, y: 0, width: 390, height: 844 };
const FLASH_LIST_LAYOUT = '@shopify/flash-list/dist/recyclerview/utils/measureLayout';

// Nothing is laid out under Jest, so whatever waits for a measurement is given one.
jest.doMock(FLASH_LIST_LAYOUT, () => ({
  ...jest.requireActual<object>(FLASH_LIST_LAYOUT),
  measureParentSize: () => SCREEN,
  measureFirstChildLayout: () => SCREEN,
  measureItemLayout: () => ({ ...SCREEN, height: 72 }),
}));

jest.doMock(
  'react-native-safe-area-context',
  () => jest.requireActual<{ default: object }>('react-native-safe-area-context/jest/mock').default,
);
