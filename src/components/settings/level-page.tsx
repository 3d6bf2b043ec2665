import { View } from 'react-native';
import { useAttempt } from '@/hooks/use-attempt';
import { useStores } from '@/hooks/use-stores';
import type { Profile } from '@/lib/profile';
import type { WarningLevel } from '@/lib/strength';
import { BackBar } from '../back-bar';
import { CheckLink } from '../check/check-link';
import { WriteFailure } from '../failures';
import { Group, PageTitle } from '../headings';
import { Page } from '../page';
import { LevelPicker } from '../profile/level-picker';
import { NextMealNote } from './next-meal-note';

export function LevelPage({ profile }: { profile: Profile }) {
  const { household } = useStores();
  const choosing = useAttempt((warningLevel: WarningLevel) =>
    household.edit(profile.id, { warningLevel }),
  );
  return (
    <Page header={<BackBar />}>
      <PageTitle
        above={profile.name}
        title="Warning level"
        below="How strong a chew has to be before Chewell warns you."
      />
      <WriteFailure attempt={choosing} />
      <View>
        <LevelPicker value={profile.warningLevel} onChange={choosing.run} />
        <NextMealNote />
      </View>
      <Group label="Not sure?">
        <CheckLink detail="Ten chews find the level that suits you" />
      </Group>
    </Page>
  );
}
