import { useController, type Control } from 'react-hook-form';
import { useSavedForm } from '@/hooks/use-saved-form';
import { useToday } from '@/hooks/use-stores';
import { yearOf } from '@/lib/calendar';
import {
  PROFILE_DEFAULTS,
  type Profile,
  type WearerDetails,
} from '@/lib/profile';
import type { WarningLevel } from '@/lib/strength';
import {
  birthYearProblem,
  nameProblem,
  parseWholeNumber,
  tidy,
} from '@/lib/typed-input';
import { Group } from '../headings';
import { TextField } from '../text-field';
import { LevelPicker } from './level-picker';

interface TypedWearer {
  name: string;
  birthYear: string;
  warningLevel: WarningLevel;
}

export function useWearerForm(
  save: (details: WearerDetails) => Promise<unknown>,
  profile?: Profile,
) {
  return useSavedForm<TypedWearer>(
    {
      name: profile?.name ?? '',
      birthYear: String(profile?.birthYear ?? ''),
      warningLevel: (profile ?? PROFILE_DEFAULTS).warningLevel,
    },
    ({ name, birthYear, warningLevel }) =>
      save({
        name: tidy(name),
        birthYear: parseWholeNumber(birthYear),
        warningLevel,
      }),
  );
}

export function WearerFields({ control }: { control: Control<TypedWearer> }) {
  const thisYear = yearOf(useToday());
  const { value, onChange } = useController({
    control,
    name: 'warningLevel',
  }).field;
  return (
    <>
      <TextField
        control={control}
        name="name"
        label="Name"
        problem={nameProblem}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <TextField
        control={control}
        name="birthYear"
        label="Birth year (optional)"
        problem={(text) => birthYearProblem(text, thisYear)}
        inputMode="numeric"
      />
      <Group label="Warning level">
        <LevelPicker value={value} onChange={onChange} />
      </Group>
    </>
  );
}
