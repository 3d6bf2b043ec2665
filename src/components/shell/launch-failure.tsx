import { TroublePage } from './trouble-page';

const ADVICE = {
  unreadable:
    'Nothing was deleted. Check that the phone has free space, then try again.',
  newerFormat:
    'They were saved by a newer Chewell. Update the app to open them.',
};

interface LaunchFailureProps {
  fault: keyof typeof ADVICE;
  onRetry: () => void;
}

export function LaunchFailure({ fault, onRetry }: LaunchFailureProps) {
  return (
    <TroublePage
      title="Your meals could not be opened"
      detail={ADVICE[fault]}
      action={{ label: 'Retry', onPress: onRetry }}
    />
  );
}
