import { useRef, useState } from 'react';
import { getFailureCode, type FailureCode } from '../redux/failure-code';

/** Runs one user action at a time, and holds its progress and its failure. */
export function useAsyncAction() {
  const [isRunning, setIsRunning] = useState(false);
  const [failureCode, setFailureCode] = useState<FailureCode | null>(null);
  // State updates too late to stop the second tap of a double tap.
  const isRunningRef = useRef(false);

  async function runAction(action: () => Promise<unknown>): Promise<void> {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    setFailureCode(null);
    try {
      await action();
    } catch (error) {
      setFailureCode(getFailureCode(error));
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { runAction, isRunning, failureCode };
}
