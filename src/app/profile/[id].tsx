import { useLocalSearchParams } from 'expo-router';
import { useMemo } from 'react';
import { EditProfilePage } from '@/components/profile/edit-profile-page';
import { DeadEnd } from '@/components/shell/dead-end';
import { useStores } from '@/hooks/use-stores';
import { findProfile } from '@/store/household-store';

export default function EditProfileRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { household } = useStores();
  // Read once, so that the page is still there to leave after it deletes the profile.
  const profile = useMemo(
    () => findProfile(household.getState(), id),
    [household, id],
  );
  if (!profile)
    return (
      <DeadEnd
        title="This profile is no longer here"
        detail="It may have been deleted."
      />
    );
  return <EditProfilePage key={id} profile={profile} />;
}
