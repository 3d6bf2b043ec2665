import { WithActiveProfile } from '@/components/profile/with-active-profile';
import { TargetPage } from '@/components/settings/target-page';

export default function PaceRoute() {
  return (
    <WithActiveProfile>
      {(profile) => <TargetPage profile={profile} target="maxChewsPerMin" />}
    </WithActiveProfile>
  );
}
