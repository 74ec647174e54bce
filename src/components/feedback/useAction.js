import { useRef, useState } from 'react';
import { useFormatters } from '../../i18n';
import { useServices } from '../../services/ServicesProvider';
import { showToast } from './Toaster';

/**
 * Returns `run(action)`, which awaits one action at a time and passes its failure to `onError`.
 * By default the failure is shown in a toast. `isRunning` turns true after `indicatorDelay` ms.
 */
export default function useAction(onError, indicatorDelay = 0) {
  const { formatError } = useFormatters();
  const { crashReporter } = useServices();
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  function handleError(error) {
    if (!error.code) {
      crashReporter.recordError(error);
    }
    if (onError) {
      onError(error);
    } else {
      showToast(formatError(error), 'danger');
    }
  }

  async function run(action) {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    let timer;
    if (indicatorDelay > 0) {
      timer = setTimeout(() => setIsRunning(true), indicatorDelay);
    } else {
      setIsRunning(true);
    }
    try {
      await action();
    } catch (error) {
      handleError(error);
    } finally {
      clearTimeout(timer);
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { run, isRunning };
}
