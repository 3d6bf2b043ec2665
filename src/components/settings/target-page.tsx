import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useController } from 'react-hook-form';
import { useSavedForm } from '@/hooks/use-saved-form';
import { useStores } from '@/hooks/use-stores';
import { TARGET_RANGES, type Profile, type TargetName } from '@/lib/profile';
import { parseWholeNumber, targetProblem } from '@/lib/typed-input';
import { FormPage } from '../form-page';
import { PageTitle } from '../headings';
import { ButtonRow, PillButton } from '../pill-button';
import { TextField } from '../text-field';
import { NextMealNote } from './next-meal-note';

const STEP = 5;

const WORDS = {
  minMealMinutes: {
    title: 'Meal time',
    below: 'How long a meal should last, at least. Pauses do not count.',
    unit: 'Minutes',
  },
  maxChewsPerMin: {
    title: 'Pace',
    below:
      'Above this pace, Chewell says “Slow down”. Rests between bites bring it down.',
    unit: 'Chews a minute',
  },
};

interface TargetPageProps {
  profile: Profile;
  target: TargetName;
}

export function TargetPage({ profile, target }: TargetPageProps) {
  const { household } = useStores();
  const { title, below, unit } = WORDS[target];
  const { min, max } = TARGET_RANGES[target];
  const { control, saving } = useSavedForm<{ typed: string }>(
    { typed: String(profile[target]) },
    ({ typed }) =>
      household.edit(profile.id, { [target]: parseWholeNumber(typed) }),
  );
  const { value, onChange } = useController({ control, name: 'typed' }).field;

  function nudge(by: number) {
    const from = parseWholeNumber(value) ?? profile[target];
    onChange(String(Math.min(Math.max(from + by, min), max)));
  }

  return (
    <FormPage saving={saving}>
      <PageTitle above={profile.name} title={title} below={below} />
      <TextField
        control={control}
        name="typed"
        label={`${unit}, ${min} to ${max}`}
        problem={(text) => targetProblem(text, target)}
        inputMode="numeric"
      />
      <ButtonRow>
        <PillButton
          label={`${STEP} fewer`}
          icon={Minus}
          variant="outline"
          share={0.5}
          onPress={() => nudge(-STEP)}
        />
        <PillButton
          label={`${STEP} more`}
          icon={Plus}
          variant="outline"
          share={0.5}
          onPress={() => nudge(STEP)}
        />
      </ButtonRow>
      <NextMealNote />
    </FormPage>
  );
}
