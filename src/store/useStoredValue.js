import { useCallback, useEffect, useState } from 'react';

import { useServices } from '../services/ServicesProvider';
import useUserStorage from './useUserStorage';

/**
 * State that persists under `key` in the user's storage. The value is undefined until it has been
 * read, and null when nothing is stored.
 */
export default function useStoredValue(key) {
  const { crashReporter } = useServices();
  const userStorage = useUserStorage();
  const [valuesByKey, setValuesByKey] = useState({});

  useEffect(() => {
    userStorage
      .read([key])
      .then(([value]) =>
        setValuesByKey(values => ({ [key]: value, ...values })),
      )
      .catch(crashReporter.recordError);
  }, [crashReporter, key, userStorage]);

  const setValue = useCallback(
    value => {
      setValuesByKey(values => ({ ...values, [key]: value }));
      userStorage.write({ [key]: value }).catch(crashReporter.recordError);
    },
    [crashReporter, key, userStorage],
  );

  return [valuesByKey[key], setValue];
}
