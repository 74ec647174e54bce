import { useCallback, useEffect, useRef, useState } from 'react';
import { useServices } from '../../services/ServicesProvider';

/**
 * Runs `task(signal)` on mount, when `task` changes and on `retry`. The signal aborts when the
 * next run starts, the component unmounts or `cancel` is called.
 */
export default function useTask(task) {
  const { crashReporter } = useServices();
  const controllerRef = useRef(null);
  const [attemptCount, setAttemptCount] = useState(0);
  const [state, setState] = useState({ isRunning: true, error: null });

  useEffect(() => {
    const controller = new AbortController();
    controllerRef.current = controller;
    function finish(error) {
      if (controller.signal.aborted) {
        return;
      }
      if (error && !error.code) {
        crashReporter.recordError(error);
      }
      setState({ isRunning: false, error });
    }
    setState({ isRunning: true, error: null });
    task(controller.signal).then(() => finish(null), finish);
    return () => controller.abort();
  }, [task, attemptCount, crashReporter]);

  const retry = useCallback(() => setAttemptCount(count => count + 1), []);
  return { ...state, retry, cancel: () => controllerRef.current.abort() };
}
