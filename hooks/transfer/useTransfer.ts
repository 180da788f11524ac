import { useEffect, useRef, useState } from 'react';
import { ImportError } from '@/lib/domain/transfer/importError';
import { logError } from '@/lib/logError';
import { CancellationError, type TransferTask } from '@/lib/stores/transfer/transferTask';
import { type Action, useAction } from '../ui/useAction';
import { getTransferErrorText } from './transferText';

export interface Transfer<Args extends unknown[]> extends Action<Args> {
  percent: number;
  /** Describes the failure of the latest run. */
  errorText: string | null;
  cancel: () => void;
}

/** Runs an export or import with progress. Leaving the screen cancels it. */
export function useTransfer<Args extends unknown[]>(
  perform: (task: TransferTask, ...args: Args) => Promise<void>,
): Transfer<Args> {
  const controllerRef = useRef<AbortController>(null);
  const [percent, setPercent] = useState(0);
  const [errorText, setErrorText] = useState<string | null>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  const action = useAction(async (...args: Args) => {
    const controller = new AbortController();
    controllerRef.current = controller;
    setPercent(0);
    setErrorText(null);
    try {
      await perform(
        {
          signal: controller.signal,
          onProgress: (fraction) => setPercent(Math.floor(fraction * 100)),
        },
        ...args,
      );
    } catch (error) {
      if (error instanceof CancellationError) return;
      if (!(error instanceof ImportError)) logError(error);
      setErrorText(getTransferErrorText(error));
    }
  });
  return { ...action, percent, errorText, cancel: () => controllerRef.current?.abort() };
}
