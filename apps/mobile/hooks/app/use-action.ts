import { useState } from 'react';

import { useDialogs } from './use-dialogs';

export interface Action<Arguments extends unknown[] = []> {
  run: (...args: Arguments) => void;
  isPending: boolean;
}

/** Wraps what a tap does. A failure opens a dialog, which offers a retry if one can succeed. */
export function useAction<Arguments extends unknown[]>(
  execute: (...args: Arguments) => Promise<unknown>,
): Action<Arguments> {
  const { showError } = useDialogs();
  const [isPending, setIsPending] = useState(false);

  async function executeWithRetry(args: Arguments): Promise<void> {
    setIsPending(true);
    try {
      await execute(...args);
      setIsPending(false);
    } catch (error) {
      setIsPending(false);
      if (await showError(error)) await executeWithRetry(args);
    }
  }

  return { run: (...args) => void executeWithRetry(args), isPending };
}
