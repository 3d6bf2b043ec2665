import { SearchDrawing } from '../drawings/table-drawings';
import { Page } from '../page';
import { PicturedMessage } from '../pictured-message';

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
    <Page>
      <PicturedMessage
        drawing={SearchDrawing}
        title="Your meals could not be opened"
        detail={ADVICE[fault]}
        action={{ label: 'Retry', onPress: onRetry }}
      />
    </Page>
  );
}
