import { cleanupAsync, configure } from '@testing-library/react-native/pure';
import { Platform } from 'react-native';
import avoidKabulMidnight from './avoidKabulMidnight';

const MAX_EXPECTED_TEST_DURATION_MS = 30_000;

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// An animation then ends at once, instead of updating state on a timer outside `act`.
Object.defineProperty(Platform, 'isDisableAnimations', { value: true });

configure({ asyncUtilTimeout: 15_000 });

beforeEach(() => avoidKabulMidnight(MAX_EXPECTED_TEST_DURATION_MS));

// The automatic cleanup yields to the event loop before it unmounts, so due timers would update
// the tree outside act(). This hook is registered first and starts unmounting at once.
afterEach(cleanupAsync);
