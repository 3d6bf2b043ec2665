import { useState } from 'react';
import { useAttempt } from './use-attempt';

/** An action that runs only after a yes. Spread `answers` on its `Question`. */
export function useConfirmed(
  action: () => Promise<unknown>,
  { askAtOnce = false } = {},
) {
  const [asking, setAsking] = useState(askAtOnce);
  const attempt = useAttempt(action);
  return {
    ...attempt,
    asking,
    ask: () => setAsking(true),
    answers: {
      onNo: () => setAsking(false),
      onYes: () => {
        setAsking(false);
        attempt.run();
      },
    },
  };
}
