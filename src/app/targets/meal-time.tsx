import { WithActiveProfile } from '@/components/profile/with-active-profile';
import { TargetPage } from '@/components/settings/target-page';

export default function MealTimeRoute() {
  return (
    <WithActiveProfile>
      {(profile) => <TargetPage profile={profile} target="minMealMinutes" />}
    </WithActiveProfile>
  );
}
