import { Redirect } from 'expo-router';
import { useStore } from 'zustand';
import { DeadEnd } from '@/components/shell/dead-end';
import { useStores } from '@/hooks/use-stores';

export default function NotFoundRoute() {
  const { onboardingDone } = useStore(useStores().household);
  if (!onboardingDone) return <Redirect href="/onboarding" />;
  return (
    <DeadEnd
      title="There is nothing here"
      detail="That link does not lead to a page in Chewell."
    />
  );
}
