import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';

import { SAVE_ERROR_MESSAGE } from '@/content/errorMessages';
import { showToast } from '@/services/toast';

export interface Action<Input> {
  run: (input: Input) => void;
  isRunning: boolean;
}

/** Wraps an asynchronous user action: ignores taps while it runs, and shows a toast if it fails. */
export function useAction<Input = void>(
  perform: (input: Input) => Promise<unknown>,
  errorMessage: string = SAVE_ERROR_MESSAGE,
): Action<Input> {
  // `isPending` changes only on the next render, which is too late to block a double tap.
  const isLocked = useRef(false);
  const { mutate, isPending } = useMutation({
    mutationFn: (input: Input) => perform(input),
    onError: () => showToast(errorMessage),
    onSettled: () => {
      isLocked.current = false;
    },
  });

  function runAction(input: Input): void {
    if (isLocked.current) return;
    isLocked.current = true;
    mutate(input);
  }

  return { run: runAction, isRunning: isPending };
}
