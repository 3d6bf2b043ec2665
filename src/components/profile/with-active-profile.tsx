import type { ReactNode } from 'react';
import { useActiveProfile } from '@/hooks/use-stores';
import type { Profile } from '@/lib/profile';
import { DeadEnd } from '../shell/dead-end';

interface WithActiveProfileProps {
  children: (profile: Profile) => ReactNode;
}

export function WithActiveProfile({ children }: WithActiveProfileProps) {
  const profile = useActiveProfile();
  if (profile) return children(profile);
  return (
    <DeadEnd
      title="There is no profile yet"
      detail="Add one in Settings first."
    />
  );
}
