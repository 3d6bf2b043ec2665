import type { ErrorBoundaryProps } from 'expo-router';
import { TroublePage } from './trouble-page';

export function CrashScreen({ retry }: ErrorBoundaryProps) {
  return (
    <TroublePage
      title="This screen stopped working"
      detail="Your meals are safe, and a running meal is still being counted."
      action={{ label: 'Try again', onPress: () => void retry() }}
    />
  );
}
