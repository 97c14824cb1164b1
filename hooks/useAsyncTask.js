import { useRef, useState } from 'react';

/** Runs one asynchronous task at a time, so that a double tap runs it once, and keeps its error. */
export function useAsyncTask() {
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);
  const [error, setError] = useState(null);

  function runTask(task) {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    setError(null);
    task()
      .catch(setError)
      .finally(() => {
        isRunningRef.current = false;
        setIsRunning(false);
      });
  }

  return { runTask, isRunning, error, clearError: () => setError(null) };
}
