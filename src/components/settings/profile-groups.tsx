import { router } from 'expo-router';
import Gauge from 'lucide-react-native/icons/gauge';
import Plus from 'lucide-react-native/icons/plus';
import Timer from 'lucide-react-native/icons/timer';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import UserRound from 'lucide-react-native/icons/user-round';
import Vibrate from 'lucide-react-native/icons/vibrate';
import { useStore } from 'zustand';
import { useAttempt } from '@/hooks/use-attempt';
import { useStores } from '@/hooks/use-stores';
import type { Profile } from '@/lib/profile';
import { THRESHOLDS } from '@/lib/strength';
import { LinkRow, SwitchRow } from '../disc-row';
import { WriteFailure } from '../failures';
import { Group } from '../headings';
import { LEVEL_NAMES } from '../strength-words';

function describe({ birthYear }: Profile, active: boolean) {
  if (birthYear === null) return active ? 'Active' : undefined;
  return active ? `Active · born ${birthYear}` : `Born ${birthYear}`;
}

export function ProfilesGroup() {
  const { profiles, activeProfileId } = useStore(useStores().household);
  return (
    <Group label="Profiles">
      {profiles.map((profile) => {
        const active = profile.id === activeProfileId;
        return (
          <LinkRow
            key={profile.id}
            icon={UserRound}
            tone={active ? 'gentle' : undefined}
            title={profile.name}
            detail={describe(profile, active)}
            onPress={() => router.navigate(`/profile/${profile.id}`)}
          />
        );
      })}
      <LinkRow
        icon={Plus}
        title="Add a profile"
        detail="One for each person at the table"
        onPress={() => router.navigate('/profile/new')}
      />
    </Group>
  );
}

export function TargetsGroup({ profile }: { profile: Profile }) {
  const { household } = useStores();
  const switching = useAttempt((vibrate: boolean) =>
    household.edit(profile.id, { vibrate }),
  );
  return (
    <Group label={`Targets and warnings for ${profile.name}`}>
      <LinkRow
        icon={Timer}
        title="Meal time"
        detail="At least"
        value={`${profile.minMealMinutes} min`}
        onPress={() => router.navigate('/targets/meal-time')}
      />
      <LinkRow
        icon={Gauge}
        title="Pace"
        detail="At most"
        value={`${profile.maxChewsPerMin} a minute`}
        onPress={() => router.navigate('/targets/pace')}
      />
      <LinkRow
        icon={TriangleAlert}
        title="Warning level"
        detail={`Warns from strength ${THRESHOLDS[profile.warningLevel]}`}
        value={LEVEL_NAMES[profile.warningLevel]}
        onPress={() => router.navigate('/targets/warning-level')}
      />
      <SwitchRow
        icon={Vibrate}
        title="Vibration"
        detail="With each warning"
        checked={profile.vibrate}
        onPress={() => switching.run(!profile.vibrate)}
      />
      <WriteFailure attempt={switching} />
    </Group>
  );
}
