import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';

/** A mutation whose `run` ignores a second tap, which can land before its button is drawn as busy. */
export function useAction(options) {
  const mutation = useMutation(options);
  const isRunning = useRef(false);

  async function run(variables, callbacks) {
    if (isRunning.current) return;
    isRunning.current = true;
    // A failure is shown from `error`, or by `onError`.
    await mutation.mutateAsync(variables, callbacks).catch(() => {});
    isRunning.current = false;
  }

  return { ...mutation, run };
}
