import { act, renderHook } from '@testing-library/react-native';
import { FormattersProvider, TranslationProvider } from '../../i18n';
import ServicesProvider from '../../services/ServicesProvider';
import useAction from './useAction';

const INDICATOR_DELAY = 150;

function Providers({ children }) {
  return (
    <ServicesProvider services={{}}>
      <TranslationProvider>
        <FormattersProvider language="en" calendar="gregorian">
          {children}
        </FormattersProvider>
      </TranslationProvider>
    </ServicesProvider>
  );
}

/** Starts an action of `duration` ms, and returns `isRunning` as of `INDICATOR_DELAY`. */
async function getIsRunningAfterDelay(duration) {
  const { result } = renderHook(() => useAction(undefined, INDICATOR_DELAY), {
    wrapper: Providers,
  });
  result.current.run(
    () => new Promise(resolve => setTimeout(resolve, duration)),
  );
  await act(() => jest.advanceTimersByTimeAsync(INDICATOR_DELAY));
  return result.current.isRunning;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('an action that outlasts indicatorDelay is reported as running', async () => {
  expect(await getIsRunningAfterDelay(INDICATOR_DELAY * 2)).toBe(true);
});

test('an action that ends before indicatorDelay is not reported as running', async () => {
  expect(await getIsRunningAfterDelay(INDICATOR_DELAY / 2)).toBe(false);
});
