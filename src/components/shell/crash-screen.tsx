import type { ErrorBoundaryProps } from 'expo-router';
import { SearchDrawing } from '../drawings/table-drawings';
import { Page } from '../page';
import { PicturedMessage } from '../pictured-message';

export function CrashScreen({ retry }: ErrorBoundaryProps) {
  return (
    <Page>
      <PicturedMessage
        drawing={SearchDrawing}
        title="This screen stopped working"
        detail="Your meals are safe, and a running meal is still being counted."
        action={{ label: 'Try again', onPress: () => void retry() }}
      />
    </Page>
  );
}
