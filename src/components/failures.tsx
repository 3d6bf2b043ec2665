import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import type { Attempt } from '@/hooks/use-attempt';
import { SPACE } from '@/theme/space';
import { Banner } from './banner';

interface FailureProps {
  title: string;
  detail: string;
  onRetry: () => void;
}

function Failure({ title, detail, onRetry }: FailureProps) {
  return (
    <Banner
      announced
      tone="tooStrong"
      icon={CircleAlert}
      title={title}
      detail={detail}
      actions={[{ label: 'Retry', onPress: onRetry }]}
    />
  );
}

interface WriteFailureProps {
  attempt: Attempt;
  title?: string;
}

export function WriteFailure({
  attempt,
  title = 'That was not saved',
}: WriteFailureProps) {
  if (!attempt.failed) return null;
  return (
    <Failure
      title={title}
      detail="Check that the phone has free space."
      onRetry={attempt.retry}
    />
  );
}

export function ReadFailure({ onRetry }: { onRetry: () => unknown }) {
  return (
    <Failure
      title="Your meals could not be read"
      detail="Nothing was changed."
      onRetry={() => void onRetry()}
    />
  );
}

export function Reading() {
  return <ActivityIndicator aria-label="Loading" style={styles.waiting} />;
}

interface WhenReadProps<Data> {
  query: { data: Data | undefined; isError: boolean; refetch: () => unknown };
  children: (data: Data) => ReactNode;
}

/** Shows a read's answer, or that it is under way, or that it failed. */
export function WhenRead<Data>({ query, children }: WhenReadProps<Data>) {
  if (query.isError) return <ReadFailure onRetry={query.refetch} />;
  if (query.data === undefined) return <Reading />;
  return children(query.data);
}

const styles = StyleSheet.create({ waiting: { padding: SPACE.section } });
