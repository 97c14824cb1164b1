import { useDeferredValue } from 'react';

/** Mounts content that starts out of view in a second render, so the screen's top shows sooner. */
export function DeferredContent({ children }) {
  const isMounted = useDeferredValue(true, false);
  return isMounted ? children : null;
}
