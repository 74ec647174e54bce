import { useDeferredValue } from 'react';

/** Mounts and updates `children` in a background render, after the rest of the screen. */
export default function Deferred({ children }) {
  return useDeferredValue(children, null);
}
