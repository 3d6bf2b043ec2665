import { PageTitle } from '@/components/headings';
import { Page } from '@/components/page';
import { PhoneGroup } from '@/components/settings/phone-group';
import {
  ProfilesGroup,
  TargetsGroup,
} from '@/components/settings/profile-groups';
import { SensorGroup } from '@/components/settings/sensor-group';
import { useActiveProfile } from '@/hooks/use-stores';

export default function SettingsRoute() {
  const profile = useActiveProfile();
  return (
    <Page inTabs>
      <PageTitle title="Settings" />
      <ProfilesGroup />
      {profile && <TargetsGroup key={profile.id} profile={profile} />}
      <SensorGroup />
      <PhoneGroup />
    </Page>
  );
}
