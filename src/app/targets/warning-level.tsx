import { WithActiveProfile } from '@/components/profile/with-active-profile';
import { LevelPage } from '@/components/settings/level-page';

export default function WarningLevelRoute() {
  return (
    <WithActiveProfile>
      {(profile) => <LevelPage profile={profile} />}
    </WithActiveProfile>
  );
}
