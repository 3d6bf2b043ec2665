import Trash from 'lucide-react-native/icons/trash-2';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import { View } from 'react-native';
import { useMealCount } from '@/hooks/meal-queries';
import { useAttempt } from '@/hooks/use-attempt';
import { useConfirmed } from '@/hooks/use-confirmed';
import { useActiveProfile, useStores } from '@/hooks/use-stores';
import { formatCount } from '@/lib/format';
import type { Profile } from '@/lib/profile';
import { BetweenMealsRow } from '../between-meals-row';
import { DiscRow, LinkRow } from '../disc-row';
import { WhenRead, WriteFailure } from '../failures';
import { FormPage } from '../form-page';
import { PageTitle } from '../headings';
import { Question } from '../question';
import { useWearerForm, WearerFields } from './wearer-form';

function Activation({ profile }: { profile: Profile }) {
  const { household } = useStores();
  const activating = useAttempt(() => household.activate(profile.id));
  if (useActiveProfile()?.id === profile.id) {
    return (
      <DiscRow
        icon={UserRoundCheck}
        tone="gentle"
        title="Active profile"
        detail="New meals are saved here"
      />
    );
  }
  return (
    <>
      <BetweenMealsRow
        icon={UserRoundCheck}
        title="Set as active"
        detail="Save new meals to this profile"
        onPress={activating.run}
      />
      <WriteFailure attempt={activating} />
    </>
  );
}

export function EditProfilePage({ profile }: { profile: Profile }) {
  const { household } = useStores();
  const { control, saving } = useWearerForm(
    (details) => household.edit(profile.id, details),
    profile,
  );
  const mealCount = useMealCount(profile.id);
  const isActive = useActiveProfile()?.id === profile.id;
  // Only the active profile can have a meal running.
  const DeleteRow = isActive ? BetweenMealsRow : LinkRow;
  const deleting = useConfirmed(() => household.remove(profile.id));

  return (
    <FormPage saving={saving} deleted={deleting.done}>
      <PageTitle title="Edit profile" />
      <WearerFields control={control} />
      <View>
        <Activation profile={profile} />
        <WhenRead query={mealCount}>
          {(count) => (
            <>
              <WriteFailure
                attempt={deleting}
                title="The profile was not deleted"
              />
              <DeleteRow
                icon={Trash}
                tone="tooStrong"
                title={deleting.busy ? 'Deleting…' : 'Delete profile'}
                detail={`It has ${formatCount(count, 'meal')}`}
                disabled={deleting.busy}
                onPress={deleting.ask}
              />
              {deleting.asking && (
                <Question
                  title={`Delete ${profile.name}?`}
                  detail={`${count === 0 ? 'This profile has no meals' : `${formatCount(count, 'meal')} will be deleted too`}. This cannot be undone.`}
                  yes="Delete"
                  destructive
                  {...deleting.answers}
                />
              )}
            </>
          )}
        </WhenRead>
      </View>
    </FormPage>
  );
}
