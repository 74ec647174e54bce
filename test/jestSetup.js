import { cleanupAsync, configure } from '@testing-library/react-native/pure';
import { Platform } from 'react-native';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// An animation then ends at once, instead of updating state on a timer outside `act`.
Object.defineProperty(Platform, 'isDisableAnimations', { value: true });

configure({ asyncUtilTimeout: 5000 });

// The automatic cleanup yields to the event loop before it unmounts, so due timers would update
// the tree outside act(). This hook is registered first and starts unmounting at once.
afterEach(cleanupAsync);
