import { useMemo } from 'react';

/** Returns a copy of a JSON value that keeps its identity while it is equal. */
export function useStableValue(value) {
  const json = JSON.stringify(value ?? null);
  return useMemo(() => JSON.parse(json), [json]);
}
