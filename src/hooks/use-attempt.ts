import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';

export interface Attempt {
  busy: boolean;
  failed: boolean;
  done: boolean;
  retry: () => void;
}

/** Runs a write for a tap. A second tap while it is under way does nothing. */
export function useAttempt<Input = void>(
  action: (input: Input) => Promise<unknown>,
) {
  // State would come too late for a second tap in the same frame.
  const underWay = useRef(false);
  const mutation = useMutation({
    mutationFn: (input: Input) => action(input),
    onSettled: () => (underWay.current = false),
  });

  function run(input: Input) {
    if (underWay.current) return;
    underWay.current = true;
    mutation.mutate(input);
  }

  return {
    run,
    busy: mutation.isPending,
    failed: mutation.isError,
    done: mutation.isSuccess,
    retry: () => {
      if (mutation.isError) run(mutation.variables);
    },
  };
}
