import { useRef, useState } from 'react';
import { getErrorText } from '@/i18n/getErrorText';
import { logUnexpectedError } from '@/lib/api/errors';
import { useShowToast } from './useShowToast';

export interface Action<Args extends unknown[]> {
  /** Never rejects. */
  run: (...args: Args) => Promise<void>;
  isPending: boolean;
}

/**
 * Wraps a user's asynchronous action. A call is ignored while one is pending, and a failure
 * is shown as a toast unless `onError` is given.
 */
export function useAction<Args extends unknown[]>(
  perform: (...args: Args) => Promise<unknown> | void,
  onError?: (errorText: string, error: unknown) => void,
): Action<Args> {
  const showToast = useShowToast();
  const isRunningRef = useRef(false);
  const [isPending, setIsPending] = useState(false);

  async function runAction(...args: Args): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsPending(true);
    try {
      await perform(...args);
    } catch (error) {
      logUnexpectedError(error);
      if (onError) onError(getErrorText(error), error);
      else showToast({ message: getErrorText(error), isError: true });
    } finally {
      isRunningRef.current = false;
      setIsPending(false);
    }
  }

  return { run: runAction, isPending };
}
